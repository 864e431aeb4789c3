import { brand } from '../../theme/colors'

/**
 * SVG path data on a 350 × 120 canvas. A banner shows at least the middle 72 points, and a
 * thumbnail the square around x = 276.
 */
export type Drawing = {
  hue: { fill: string; tint: string }
  /** Thin translucent white lines. */
  lines?: string
  /** Dotted white lines. */
  dots?: string
  /** Wide dark lines. */
  shading?: string
  /** Bold white lines. */
  outline?: string
  /** One solid white shape. */
  marker?: string
}

/** The SVG attributes of a drawing's paths, from back to front. */
const LAYER_ATTRIBUTES = {
  shading: { stroke: brand.ink, strokeOpacity: 0.3, strokeWidth: 5 },
  lines: { stroke: brand.white, strokeOpacity: 0.45, strokeWidth: 2 },
  dots: {
    stroke: brand.white,
    strokeOpacity: 0.6,
    strokeWidth: 4,
    strokeDasharray: '2 7',
    strokeLinecap: 'round',
  },
  outline: { stroke: brand.white, strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' },
  marker: { fill: brand.white },
} as const

export function listPaths(drawing: Drawing) {
  const layers = Object.keys(LAYER_ATTRIBUTES) as (keyof typeof LAYER_ATTRIBUTES)[]
  return layers
    .filter((layer) => drawing[layer])
    .map((layer) => ({ d: drawing[layer], ...LAYER_ATTRIBUTES[layer] }))
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius)
}

export function repeatPath(count: number, drawPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawPath(index)).join('')
}
