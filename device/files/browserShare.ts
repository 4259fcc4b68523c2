/** Whether the browser showed its share sheet for this data. Most desktop browsers have none. */
export async function openShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false
  try {
    await navigator.share(data)
    return true
  } catch (error) {
    // The first is a sheet that was closed, the second one that is still open.
    return error instanceof DOMException && ['AbortError', 'InvalidStateError'].includes(error.name)
  }
}
