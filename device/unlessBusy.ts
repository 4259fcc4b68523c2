/**
 * Wraps an action that opens a system dialog. The native modules throw when asked for a second one,
 * so a call made while the first is open gets `whenBusy` and does nothing.
 */
export function unlessBusy<Args extends unknown[], Result>(
  whenBusy: NoInfer<Result>,
  action: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let busy = false
  return async (...args) => {
    if (busy) return whenBusy
    busy = true
    try {
      return await action(...args)
    } finally {
      busy = false
    }
  }
}

// Some dialogs report being closed as an error: the folder picker on Android and on iOS, and iOS's print dialog.
const DISMISSAL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PRINT_INCOMPLETE']

/** For a native dialog's `catch`: null if it was closed, and any real failure thrown on. */
export function nullIfDismissed(error: unknown): null {
  if (DISMISSAL_CODES.includes((error as { code?: string } | null)?.code ?? '')) return null
  throw error
}
