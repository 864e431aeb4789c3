import type { Category, Motif } from '../../api/generated'
import { palette } from '../../theme/colors'
import { drawCircle, drawEllipse, repeatPath, type Drawing } from './drawing'

function drawNote(x: number, y: number): string {
  return drawEllipse(x, y, 9, 7)
}

function drawBooks(x: number): string {
  return `M${x} 92V40h15V92M${x + 15} 92V30h18V92M${x + 33} 92V46h14V92M${x + 64} 92l-15 -50l14 -4l15 50z`
}

function drawPot(x: number): string {
  return `M${x - 30} 58h60v26a10 10 0 0 1 -10 10h-40a10 10 0 0 1 -10 -10zM${x - 30} 67h-10M${x + 30} 67h10`
}

export const activityMotifs = {
  // Rings above a balance beam.
  gymnastics: {
    hue: palette.purple,
    lines: `M258 0V37M294 0V37M0 104H350M20 78Q75 -10 130 78Q170 20 210 78`,
    shading: 'M60 88l-10 16M60 88l10 16M310 88l-10 16M310 88l10 16',
    outline: drawCircle(258, 50, 13) + drawCircle(294, 50, 13),
    marker: 'M14 80H328v7H14z',
  },
  // A ball on a field.
  soccer: {
    hue: palette.green,
    lines: `M150 0V120${drawCircle(150, 60, 34)}M0 18H52V102H0M0 42H20V78H0M52 42a22 22 0 0 1 0 36`,
    outline: `${drawCircle(276, 60, 32)}M276 47V28M288 56l18 -6M284 70l11 16M268 70l-11 16M264 56l-18 -6`,
    marker: 'M276 46l13 10l-5 15h-16l-5 -15z',
  },
  // A racket and a ball beside service lines.
  racket: {
    hue: palette.teal,
    lines: `M0 22H200V98H0M90 22V98M0 60H90M170 0V120${repeatPath(3, (index) => `M${257 + 11 * index} 29V73M246 ${40 + 11 * index}H290`)}`,
    outline: `${drawCircle(268, 51, 25)}M286 69l26 26`,
    marker: drawCircle(312, 42, 8),
  },
  // A ball above a net.
  volleyball: {
    hue: palette.indigo,
    lines:
      repeatPath(3, (index) => `M0 ${80 + 14 * index}H350`) +
      repeatPath(25, (index) => `M${14 * index} 80V120`),
    dots: 'M70 70Q150 5 238 36',
    outline: `M0 80H350${drawCircle(276, 48, 23)}M276 48q-7 -12 0 -23M276 48q14 0 20 11M276 48q-7 12 -20 11`,
  },
  // An infield.
  baseball: {
    hue: palette.ochre,
    lines: `M276 94L182 0M276 94L370 0${repeatPath(5, (index) => drawCircle(276, 94, 80 + 44 * index))}`,
    outline: 'M276 94l-33 -33l33 -33l33 33z',
    marker:
      drawCircle(276, 61, 5) +
      ['276 87', '243 54', '276 21', '309 54'].map((top) => `M${top}l7 7l-7 7l-7 -7z`).join(''),
  },
  // A knotted belt on mats.
  martial_arts: {
    hue: palette.slate,
    lines: repeatPath(6, (index) => `M${20 + 60 * index} 0V38M${50 + 60 * index} 66V120`),
    outline:
      'M0 43H263M0 59H263M289 43H350M289 59H350M266 64l-20 26l12 8l18 -26l18 26l12 -8l-20 -26',
    marker: 'M263 38h26v26h-26z',
  },
  // A barbell beside plates.
  strength: {
    hue: palette.indigo,
    lines: repeatPath(3, (index) =>
      [6, 22, 30].map((radius) => drawCircle(36 + 70 * index, 60, radius)).join(''),
    ),
    outline: 'M228 60H324',
    marker: 'M246 36h9v48h-9zM235 45h8v30h-8zM297 36h9v48h-9zM309 45h8v30h-8z',
  },
  // A winners' podium under spotlights.
  podium: {
    hue: palette.rust,
    lines: `M0 94H350${repeatPath(6, (index) => `M${-40 + 44 * index} 0L${60 + 30 * index} 94`)}`,
    outline: 'M234 94V72h28M262 94V58h28V94M290 79h28V94H234',
    marker: 'M276 25l4 9l10 1l-7 7l2 10l-9 -5l-9 5l2 -10l-7 -7l10 -1z',
  },
  // Notes on a staff.
  music: {
    hue: palette.magenta,
    lines: repeatPath(5, (index) => `M0 ${30 + 15 * index}H350`),
    outline: 'M265 82V40l36 -8V74M265 50l36 -8M97 67V30M177 82V44',
    marker: drawNote(257, 82) + drawNote(293, 74) + drawNote(89, 67) + drawNote(169, 82),
  },
  // A mask in front of a curtain.
  theater: {
    hue: palette.rust,
    lines: repeatPath(9, (index) => `M${12 + 24 * index} 0q12 60 -4 120`),
    shading: repeatPath(5, (index) => `M${70 * index} 4q35 26 70 0`),
    outline: 'M249 32q27 10 54 0v30a27 30 0 0 1 -54 0zM263 70q13 14 26 0',
    marker: drawEllipse(264, 53, 6, 4) + drawEllipse(288, 53, 6, 4),
  },
  // A pawn on a board.
  games: {
    hue: palette.slate,
    lines:
      repeatPath(12, (index) => `M${21 + 30 * index} 0V120`) +
      repeatPath(4, (index) => `M0 ${15 + 30 * index}H350`),
    marker: `${drawCircle(276, 38, 12)}M263 51h26v6h-7l7 25h7v10h-40v-10h7l7 -25h-7z`,
  },
  // An atom beside circuit traces.
  science: {
    hue: palette.blue,
    lines: `M0 36H70l20 20H150${drawCircle(156, 56, 6)}M0 64H50l22 22H186${drawCircle(192, 86, 6)}M110 0V14l18 18H190${drawCircle(196, 32, 6)}`,
    outline: `${drawEllipse(276, 60, 38, 14)}M257 27a38 14 60 0 0 38 66a38 14 60 0 0 -38 -66M295 27a38 14 120 0 0 -38 66a38 14 120 0 0 38 -66`,
    marker: drawCircle(276, 60, 6),
  },
  // Pots on a stove.
  cooking: {
    hue: palette.ochre,
    lines: `M0 98H350${drawPot(66)}${drawPot(171)}`,
    outline: drawPot(276) + repeatPath(3, (index) => `M${261 + 15 * index} 48q-7 -6 0 -11t0 -11`),
  },
  // A bookshelf.
  books: {
    hue: palette.teal,
    lines: drawBooks(24) + drawBooks(130),
    outline: `M0 93H350${drawBooks(238)}`,
  },
} satisfies Record<Exclude<Motif, Category>, Drawing>
