import type { Category } from '../../api/generated'
import { palette } from '../../theme/colors'
import { drawCircle, drawEllipse, repeatPath, type Drawing } from './drawing'

function drawWheel(x: number, y: number, radius: number): string {
  const spokes = repeatPath(12, (index) => {
    const angle = (index * Math.PI) / 6
    return `M${x} ${y}l${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`
  })
  return drawCircle(x, y, radius) + drawCircle(x, y, radius + 7) + spokes
}

export const categoryMotifs = {
  // Pool lanes.
  aquatics: {
    hue: palette.blue,
    shading: repeatPath(3, (index) => `M0 ${24 + 36 * index}H305m0 -7v14`),
    dots: repeatPath(4, (index) => `M0 ${6 + 36 * index}H350`),
  },
  // Court markings.
  sports: {
    hue: palette.rust,
    lines: `M45 0V120${drawCircle(45, 60, 43)}${drawCircle(241, 60, 43)}M350 17H241V103H350${drawCircle(290, 60, 119)}`,
    marker: drawCircle(319, 60, 12),
  },
  // The bend of a running track.
  fitness: {
    hue: palette.slate,
    lines: repeatPath(8, (index) => {
      const radius = 14 + 16 * index
      return `M0 ${86 - radius}H215a${radius} ${radius} 0 0 1 0 ${2 * radius}H0`
    }),
    shading: repeatPath(4, (index) => `M${70 + 32 * index} ${71 - 16 * index}v-14`),
    marker: drawCircle(274, 48, 6),
  },
  // Ripples.
  mind_body: {
    hue: palette.teal,
    lines: repeatPath(9, (index) => drawCircle(262, 60, 22 + 12 * index + 2 * index ** 2)),
    marker: drawCircle(262, 60, 10),
  },
  // Wheels.
  cycling: {
    hue: palette.indigo,
    lines: `${drawWheel(130, 66, 48)}${drawWheel(280, 66, 48)}M0 46H52M0 66H38M0 86H52`,
    shading: 'M130 66H195L170 14L130 66M195 66L258 14H170M252 0L280 66',
    marker: drawCircle(280, 66, 8) + drawCircle(130, 66, 8),
  },
  // Ribbons.
  dance: {
    hue: palette.magenta,
    lines: repeatPath(
      6,
      (index) =>
        `M0 ${45 + 13 * index}C90 ${-40 + 16 * index} 190 ${180 - 12 * index} 350 ${10 + 19 * index}`,
    ),
    marker: drawCircle(262, 40, 9),
  },
  // Contour lines around a summit.
  camps: {
    hue: palette.green,
    lines: repeatPath(10, (index) =>
      drawEllipse(260 - 7 * index, 52 + 3 * index, 24 + 20 * index, 17 + 11 * index),
    ),
    marker: 'M260 41l10 18h-20z',
  },
  // Glazed tiles.
  arts: {
    hue: palette.ochre,
    lines: repeatPath(
      7,
      (index) => drawCircle(60 * index, 30, 42.4) + drawCircle(60 * index, 90, 42.4),
    ),
    marker: 'M270 48l12 12l-12 12l-12 -12z',
  },
  // Bunting under a string of lights.
  community: {
    hue: palette.purple,
    lines: `M0 72L360 48${repeatPath(8, (index) => `M${6 + 45 * index} ${71.6 - 3 * index}l18 28l15 -30.2`)}`,
    dots: 'M0 22Q90 62 175 24Q262 56 350 12',
  },
} satisfies Record<Category, Drawing>
