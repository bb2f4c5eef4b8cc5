import { BLUEBERRY, POWDERED_SUGAR, STRAWBERRY } from '../garnishes'
import { createCurve, smoothStep } from '../interpolation'
import { SMOOTH_NOISE } from '../noise'
import { defineShape, SLAB } from '../shapes'
import { drawPlate } from '../tableware'

const PANCAKE = defineShape({
  colors: ['#a85416', '#d48a30', '#efbf66', '#fce8ae'],
  size: [26, 25.5, 3.4],
  profile: SLAB,
  irregularity: 0.04,
  tones: createCurve(distance => 0.28 + 0.66 * smoothStep(0.7, 0.98, distance)),
  noiseSize: [3.5, 3.5],
  noiseTone: 0.16,
  noiseHeight: 0.07,
  depth: 0.8,
  gloss: 0.04,
})
const SYRUP = defineShape({
  colors: ['#a84e00', '#d98004'],
  size: [14, 12, 0.7],
  profile: SLAB,
  irregularity: 0.3,
  isDraped: true,
  noise: SMOOTH_NOISE,
  noiseSize: [5, 5],
  noiseHeight: 0.15,
  opacity: 0.85,
  gloss: 1,
})
const SYRUP_DRIP = { ...SYRUP, size: [13, 2.2, 0.5], bend: 0.8, squareness: 0.8, outlineFrequency: 2 }
const BUTTER = defineShape({
  colors: ['#fbdf7c', '#fff3b8'],
  size: [5, 4.4, 2.4],
  profile: SLAB,
  squareness: 0.92,
  irregularity: 0.06,
  gloss: 0.7,
})

export function drawPancakes(scene) {
  drawPlate(scene)
  scene.drawShape(SYRUP, { x: 4, y: 25 })
  for (const offset of [3, -1, -5]) scene.drawShape(PANCAKE, { x: offset * 0.7 - 2, y: offset })
  scene.drawShape(SYRUP_DRIP, { x: 1, y: 15, angle: 1.35 })
  scene.drawShape(SYRUP, { x: -5, y: -4 })
  scene.drawShape(BUTTER, { x: -6, y: -6, angle: scene.random.getAngle() })
  scene.scatterShapes(STRAWBERRY, 3, { x: 28, y: 7, spread: 8.5, elevation: 4 })
  scene.scatterShapes(STRAWBERRY, 2, { x: 8, y: -16, spread: 7, elevation: 9.5 })
  scene.scatterShapes(BLUEBERRY, 4, { x: 11, y: -2, spread: 5.5 })
  scene.scatterShapes(BLUEBERRY, 4, { x: 20, y: 24, spread: 5.5 })
  scene.scatterShapes(BLUEBERRY, 3, { x: 28, y: -13, spread: 5 })
  scene.scatterShapes(POWDERED_SUGAR, 900, { x: 12, y: -6, spread: 24 })
}
