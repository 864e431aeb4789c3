import type { Page } from '@playwright/test'

/**
 * Returns each text that extends past the screen or past its control, where scrolling cannot
 * reveal it. Text that `numberOfLines` shortens with an ellipsis does not count.
 */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 2

    function isClipped(text: Element): boolean {
      const box = text.getBoundingClientRect()
      let canScrollX = false
      let canScrollY = false
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent)
        canScrollX ||= overflowX === 'auto' || overflowX === 'scroll'
        canScrollY ||= overflowY === 'auto' || overflowY === 'scroll'
        if (overflowX === 'visible' && !parent.matches('html, [tabindex]')) continue
        const bounds = parent.getBoundingClientRect()
        const excessX = Math.max(bounds.left - box.left, box.right - bounds.right)
        const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom)
        if ((!canScrollX && excessX > TOLERANCE) || (!canScrollY && excessY > TOLERANCE))
          return true
      }
      return false
    }

    return [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter((text) => !text.closest('[aria-hidden=true], [inert]'))
      .filter(isClipped)
      .map((text) => text.textContent)
  })
}
