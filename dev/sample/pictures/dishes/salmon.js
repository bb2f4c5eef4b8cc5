import { CHERRY_TOMATO, drawBroccoli, SCALLION, SESAME } from '../garnishes'
import { createCurve, smoothStep } from '../interpolation'
import { SMOOTH_NOISE } from '../noise'
import { CUSHION, defineShape, SLAB } from '../shapes'
import { drawChopsticks, drawPlate, PLATE_LEVEL } from '../tableware'

const SAUCE = defineShape({
  colors: ['#3a1204', '#a85410'],
  size: [30, 20, 0.6],
  profile: SLAB,
  irregularity: 0.22,
  isDraped: true,
  tones: createCurve(distance => 0.2 + 0.8 * distance ** 10),
  opacity: 0.95,
  gloss: 0.9,
})
const FILLET = { profile: CUSHION, squareness: 0.8, taper: 0.22, bend: 0.3, irregularity: 0.05, gloss: 0.7 }
const SKIN = defineShape({
  ...FILLET,
  colors: ['#2b1a12', '#7d5a3c'],
  size: [25.5, 7.6, 4],
  noiseHeight: 0.3,
  noiseTone: 0.7,
})
const FLESH = defineShape({
  ...FILLET,
  colors: ['#5c1e06', '#be4f14', '#f2863c', '#fdc08a'],
  size: [26, 8, 5],
  tones: createCurve(distance => 0.56 - 0.3 * distance ** 5),
  getPattern: (u, v) => 0.15 * smoothStep(0.55, 1, Math.sin(34 * u + 6 * Math.hypot(v, 0.25))),
  patternHeight: -1.6,
  noiseSize: [5, 4],
  noiseTone: 0.4,
  noiseHeight: 0.3,
})
const GLAZE = defineShape({
  colors: ['#5e2006', '#a3480e'],
  size: [21, 5.5, 0.2],
  irregularity: 0.4,
  isDraped: true,
  feather: 0.6,
  opacity: 0.45,
  noise: SMOOTH_NOISE,
  noiseHeight: 0.2,
  gloss: 0.95,
})

export function drawSalmon(scene) {
  drawPlate(scene)
  scene.drawShape(SAUCE, { y: 8 })
  for (const position of [
    { x: -19, y: -20 },
    { x: -7, y: -26 },
    { x: 4, y: -21 },
  ])
    drawBroccoli(scene, position)
  scene.scatterShapes(CHERRY_TOMATO, 2, { x: 19, y: -19, spread: 7, elevation: PLATE_LEVEL + 1 })
  for (const { x, y } of [
    { x: -2, y: -3 },
    { x: 2, y: 15 },
  ]) {
    const angle = scene.random.getNumber(-0.14, 0)
    scene.drawShape(SKIN, { x, y: y - 1.6, angle, elevation: PLATE_LEVEL })
    scene.drawShape(FLESH, { x, y, angle, elevation: PLATE_LEVEL + 0.6 })
    scene.drawShape(GLAZE, { x, y, angle })
    for (const offset of [-9, 5]) scene.scatterShapes(SESAME, 21, { x: x + offset, y, spread: 7 })
    scene.scatterShapes(SCALLION, 6, { x: x - 2, y, spread: 4.5 })
  }
  drawChopsticks(scene, 5)
}
