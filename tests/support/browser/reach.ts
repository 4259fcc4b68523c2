/**
 * Runs in the page: the first of these controls that a finger can reach, so not one under a sheet or a dialog.
 * One that is on screen comes before one that needs scrolling to.
 */
export function firstReachable(controls: Element[]): number {
  const isOnTop = (control: Element): boolean => {
    const { x, y, width, height } = control.getBoundingClientRect()
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  }
  const onScreen = controls.findIndex(isOnTop)
  if (onScreen >= 0) return onScreen
  return controls.findIndex((control) => {
    control.scrollIntoView({ block: 'center', inline: 'nearest', behavior: 'instant' })
    return isOnTop(control)
  })
}
