import type { TextProps } from 'react-native'

type Fiber = { type: unknown; memoizedProps: TextProps | null; return: Fiber | null }

const MIN_FITTED_SCALE = 0.5
const FITTING_STEP = 0.05

/**
 * Sizes all text as a phone does at `fontScale`, honoring `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. A rule in index.html applies the sizes.
 */
export function scaleText(fontScale: number): void {
  const elements = [...document.body.querySelectorAll<HTMLElement>('*')].filter(hasOwnText)
  for (const element of elements) element.removeAttribute('data-scaled')

  const texts = elements
    .map((element) => ({ element, props: getTextProps(element) }))
    .filter(({ props }) => props.allowFontScaling !== false)
    .filter(({ props }) => fontScale !== 1 || props.adjustsFontSizeToFit)
    .map(({ element, props }) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, props, fontSize, lineHeight }
    })

  for (const { element, props, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity)
    element.style.setProperty('--font-size', fontSize)
    element.style.setProperty('--line-height', lineHeight)
    element.style.setProperty('--font-scale', String(scale))
    element.toggleAttribute('data-scaled', true)
  }
  for (const { element, props } of texts) {
    if (props.adjustsFontSizeToFit) shrinkToFit(element)
  }
}

function hasOwnText(element: HTMLElement): boolean {
  return (
    element.matches('input, textarea') ||
    [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE)
  )
}

/** react-native-web drops the scaling props, so only the element's React fiber has them. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))
  let fiber: Fiber | null = entry?.[1].return ?? null
  let props: TextProps = {}
  while (fiber !== null && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props }
    fiber = fiber.return
  }
  return props
}

function shrinkToFit(element: HTMLElement): void {
  let scale = Number(element.style.getPropertyValue('--font-scale'))
  const range = new Range()
  range.selectNodeContents(element)
  const getOverflow = () =>
    range.getBoundingClientRect().width - element.getBoundingClientRect().width
  while (getOverflow() > 0 && scale > MIN_FITTED_SCALE) {
    scale -= FITTING_STEP
    element.style.setProperty('--font-scale', String(scale))
  }
}
