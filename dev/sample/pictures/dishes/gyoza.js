import { SCALLION, SESAME } from '../garnishes'
import { createCurve, smoothStep } from '../interpolation'
import { defineShape, SLAB } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const CRESCENT = { pinch: 0.4, bend: 0.6, irregularity: 0.06 }
const WRAPPER = defineShape({
  ...CRESCENT,
  colors: ['#e6c98f', '#f6e6bf', '#fff7e0'],
  size: [15.5, 7.6, 5],
  getPattern: (u, v) => 0.4 * (Math.abs(Math.sin(9 * u + 2.5 * v)) - 0.6) * smoothStep(0.05, -0.55, v),
  patternHeight: 3,
  noiseHeight: 0.12,
  gloss: 0.7,
})
const CRUST = defineShape({
  ...CRESCENT,
  colors: ['#6e2e0b', '#b9651a', '#e3a03a', '#f3cf7a'],
  size: [14, 4.7, 0],
  bend: 0.6,
  irregularity: 0.15,
  isDraped: true,
  feather: 0.25,
  tones: createCurve(distance => 0.3 + 0.42 * distance ** 2),
  noiseSize: [2.4, 2],
  noiseTone: 0.38,
  noiseHeight: 0.18,
})
const SAUCER = defineShape({
  colors: ['#f4eee0', '#fffdf6'],
  size: [11, 11, 4],
  profile: createCurve(distance => 0.2 + 0.8 * smoothStep(0.55, 0.95, distance) * Math.sqrt(1 - distance ** 40)),
})
const SOY_SAUCE = defineShape({
  colors: ['#2c0f05', '#96440f'],
  size: [8.6, 8.6, 0.6],
  profile: SLAB,
  tones: createCurve(distance => distance ** 5),
  noiseTone: 0.05,
  gloss: 0.9,
})
const CHILI_OIL = defineShape({
  colors: ['#c9400c', '#ee7a18'],
  size: [1, 0.9, 0.25],
  isDraped: true,
  opacity: 0.75,
  gloss: 0.8,
})
const SAUCER_POSITION = { x: 19, y: 15 }
const GYOZA_POSITIONS = [
  { x: -10, y: -25 },
  { x: -17, y: -13 },
  { x: -18, y: 0 },
  { x: -15, y: 12 },
  { x: -8, y: 24 },
  { x: 17, y: -19, angle: 0.5 },
  { x: 16, y: -6, angle: 0.35 },
]

export function drawGyoza(scene) {
  drawPlate(scene)
  for (const { x, y, angle = scene.random.getNumber(-0.3, -0.1) } of GYOZA_POSITIONS) {
    scene.drawShape(WRAPPER, { x, y, angle, elevation: PLATE_LEVEL + 1 })
    scene.drawShape(CRUST, { x: x - 2.6 * Math.sin(angle), y: y + 2.6 * Math.cos(angle), angle })
  }
  scene.drawShape(SAUCER, SAUCER_POSITION)
  scene.drawShape(SOY_SAUCE, { ...SAUCER_POSITION, elevation: PLATE_LEVEL + 2.6 })
  scene.scatterShapes(CHILI_OIL, 6, { ...SAUCER_POSITION, spread: 5 })
  scene.scatterShapes(SESAME, 9, { ...SAUCER_POSITION, spread: 5 })
  scene.scatterShapes(SCALLION, 21, { x: -8, y: -4, spread: 19 })
}
