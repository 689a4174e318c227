/** The logo in a 100 by 100 square; `npm run generate:icons` draws it too. */
export const LOGO_BACKGROUND_COLOR = '#12122B'
export const LOGO_STROKE_WIDTH = 4.5
export const LOGO_RINGS = [
  { cy: 73.5, rx: 18.5, ry: 5.5, stroke: '#5B8CFF' },
  { cy: 57, rx: 31, ry: 9, stroke: '#A67BFF' },
  { cy: 39.5, rx: 23.5, ry: 6.5, stroke: '#F0719B' },
  { cy: 25, rx: 14, ry: 4.5, stroke: '#FF8A4C' },
]
