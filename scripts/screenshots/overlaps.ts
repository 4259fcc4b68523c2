/**
 * Runs in the page: the words and controls that another element lies over. What can be scrolled clear of the dock or
 * of a part pinned to its list's edge is not covered.
 */
export function overlapFaults(coveredScreen: string): string[] {
  const ROLES = ['button', 'radio', 'tab', 'checkbox', 'switch', 'link'].map((role) => `[role="${role}"]`)
  const CONTROLS = [...ROLES, 'input', 'textarea'].join()
  /** The dock floats this near to the screen's edges. */
  const EDGE = 12
  const faults = new Set<string>()
  const nameOf = (element: Element): string => {
    const named = element.closest(CONTROLS) ?? element
    return (named.ariaLabel ?? named.textContent ?? '').trim() || `<${named.localName}>`
  }
  const isShown = (element: Element): boolean =>
    !element.closest(`${coveredScreen}, [inert]`) &&
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true })
  const parentsOf = (element: Element | null): Element[] =>
    element ? [element, ...parentsOf(element.parentElement)] : []
  const holds = (box: DOMRect, x: number, y: number): boolean =>
    x > box.left && x < box.right && y > box.top && y < box.bottom

  function paintsAt(element: Element, x: number, y: number): boolean {
    const { backgroundColor, backgroundImage } = getComputedStyle(element)
    // The browser also counts an element that starts within a pixel of the point.
    if (!isShown(element) || !holds(element.getBoundingClientRect(), x, y)) return false
    if (element.matches('svg, img') || backgroundImage !== 'none' || !/^rgba.*, 0\)$/.test(backgroundColor)) return true
    return [...element.childNodes].some((node) => {
      if (node.nodeType !== Node.TEXT_NODE) return false
      const range = document.createRange()
      range.selectNode(node)
      return [...range.getClientRects()].some((line) => holds(line, x, y))
    })
  }

  function scrollsClear(subject: Element, box: DOMRect, cover: Element): boolean {
    if (cover.closest('[data-testid="toast"]')) return false
    // The page behind a row's pinned name or heading is as much that part as its words are.
    const parts = parentsOf(cover)
      .filter((part) => !part.contains(subject))
      .map((part) => part.getBoundingClientRect())
    return parentsOf(subject).some((list) => {
      const { overflowX, overflowY } = getComputedStyle(list)
      const view = list.getBoundingClientRect()
      const below = list.scrollHeight - list.clientHeight - list.scrollTop
      return parts.some((part) => {
        if (/auto|scroll/.test(overflowX) && part.left <= view.left + EDGE && part.width < view.width / 2)
          return part.right - box.left <= list.scrollLeft + 1
        if (!/auto|scroll/.test(overflowY) || part.width < view.width - 2 * EDGE) return false
        if (part.top <= view.top + EDGE && part.bottom - box.top <= list.scrollTop + 1) return true
        return part.bottom >= view.bottom - EDGE && box.bottom - part.top <= below + 1
      })
    })
  }

  function check(subject: Element, box: DOMRect, name: string): void {
    const windows = parentsOf(subject.parentElement)
      .filter((parent) => /auto|scroll/.test(getComputedStyle(parent).overflow))
      .map((parent) => parent.getBoundingClientRect())
    const inset = Math.min(box.width / 4, EDGE)
    for (const x of [box.left + inset, box.left + box.width / 2, box.right - inset]) {
      for (const y of [0.3, 0.7].map((part) => box.top + box.height * part)) {
        if (!windows.every((view) => holds(view, x, y))) continue
        // Topmost first.
        const stack = document.elementsFromPoint(x, y)
        const cover = stack
          .slice(0, Math.max(stack.indexOf(subject), 0))
          .find((over) => !subject.contains(over) && !over.contains(subject) && paintsAt(over, x, y))
        if (cover && !scrollsClear(subject, box, cover))
          faults.add(`"${name.slice(0, 50)}" is covered by "${nameOf(cover).slice(0, 50)}"`)
      }
    }
  }

  // What lets taps through still hides what is under it. The two ids outweigh any class.
  const solid = document.head.appendChild(document.createElement('style'))
  solid.textContent = ':not(#a):not(#b) { pointer-events: auto !important }'
  const range = document.createRange()
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: owner, textContent: text } = node
    if (!owner || !text?.trim() || !isShown(owner)) continue
    range.selectNode(node)
    for (const line of range.getClientRects()) check(owner, line, text.trim())
  }
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown))
    check(control, control.getBoundingClientRect(), nameOf(control))
  solid.remove()
  return [...faults]
}
