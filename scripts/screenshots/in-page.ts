// Each function here is sent to the page as text, so it can use nothing from outside itself.

/** Waits for fonts, and until nothing has changed for a moment. Gives up on what never rests. */
export async function settle(): Promise<void> {
  await document.fonts.ready
  let changed = performance.now()
  const deadline = changed + 3_000
  const observer = new MutationObserver(() => (changed = performance.now()))
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true })
  while (performance.now() < Math.min(changed + 250, deadline)) await new Promise(requestAnimationFrame)
  observer.disconnect()
}

/** How much taller the window must be to show all that the topmost screen scrolls through. */
export function hiddenHeight(): number {
  const hidden = [0.3, 0.5, 0.7].flatMap((part) => {
    const heights = [0]
    for (let box = document.elementFromPoint(innerWidth / 2, innerHeight * part); box; box = box.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(box).overflowY)) heights.push(box.scrollHeight - box.clientHeight)
    }
    return heights
  })
  return Math.max(...hidden)
}

export function layoutFaults({ coveredScreen, width }: { coveredScreen: string; width: number }): string[] {
  const LEAST_TARGET = 48
  // A whole week of the month sheet has to fit beside the names.
  const LEAST_SQUARE_WIDTH = 36
  const CONTROLS = ['button', 'radio', 'tab', 'checkbox', 'switch', 'link'].map((role) => `[role="${role}"]`)
  const faults = new Set<string>()
  const quote = (text: string | null): string => `"${text?.trim().slice(0, 50)}"`
  const isShown = (element: Element): boolean =>
    !element.closest(coveredScreen) && element.checkVisibility({ visibilityProperty: true, opacityProperty: true })

  function textFault(text: DOMRect, owner: Element): string | undefined {
    // A line's box is taller than its letters, and may stick out of a tight parent harmlessly.
    const slack = parseFloat(getComputedStyle(owner).fontSize) / 3
    let scrollsAcross = false
    let scrollsDown = false
    for (let parent: Element | null = owner; parent && parent !== document.body; parent = parent.parentElement) {
      const { overflowX, overflowY, display, position } = getComputedStyle(parent)
      if (display === 'inline' || display === 'contents') continue
      const box = parent.getBoundingClientRect()
      scrollsAcross ||= /auto|scroll/.test(overflowX)
      scrollsDown ||= /auto|scroll/.test(overflowY)
      const isWider = !scrollsAcross && (text.left < box.left - 2 || text.right > box.right + 2)
      const isTaller = !scrollsDown && (text.top < box.top - slack || text.bottom > box.bottom + slack)
      if ((isWider && overflowX !== 'visible') || (isTaller && overflowY !== 'visible')) return 'Cut off'
      if ((isWider || isTaller) && parent.matches(CONTROLS.join())) return 'Spills out of its control'
      if (position === 'fixed') break
    }
    if (!scrollsAcross && (text.left < -1 || text.right > width + 1)) return 'Runs off the side'
    return !scrollsDown && text.bottom > innerHeight + slack ? 'Runs off the bottom' : undefined
  }

  const range = document.createRange()
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: owner, textContent: text } = node
    if (!owner || !text?.trim() || !isShown(owner)) continue
    // Word by word, since the space at the end of a wrapped line may hang outside its box.
    for (const word of text.matchAll(/[^\s/–-]+/g)) {
      range.setStart(node, word.index)
      range.setEnd(node, word.index + word[0].length)
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)))
      const fault = lines.size > 1 ? 'Broken inside a word' : textFault(range.getBoundingClientRect(), owner)
      if (fault) faults.add(`${fault}: ${quote(text)}`)
    }
  }

  for (const control of [...document.querySelectorAll([...CONTROLS, 'input', 'textarea'].join())].filter(isShown)) {
    // A picture of a control, such as the switch inside a line that is tapped as a whole.
    if (control.closest('[inert]')) continue
    const box = control.getBoundingClientRect()
    const sides = [Math.round(box.width), Math.round(box.height)]
    const name = quote(control.getAttribute('aria-label') ?? control.textContent)
    const leastWidth = control.matches('[data-testid="square"]') ? LEAST_SQUARE_WIDTH : LEAST_TARGET
    if (Math.round(box.width) < leastWidth || Math.round(box.height) < LEAST_TARGET)
      faults.add(`Touch target of ${sides.join('×')}: ${name}`)
  }
  if (document.documentElement.scrollWidth > width) faults.add('The page scrolls sideways')
  return [...faults]
}
