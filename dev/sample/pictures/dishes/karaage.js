import { CHERRY_TOMATO, LETTUCE } from '../garnishes'
import { createCurve, smoothStep } from '../interpolation'
import { defineShape, SLAB } from '../shapes'
import { drawChopsticks, drawPlate, PLATE_LEVEL } from '../tableware'

const CHICKEN = defineShape({
  colors: ['#76300a', '#b96318', '#dd9635', '#f5d088'],
  size: [10.4, 7.8, 7],
  squareness: 0.25,
  irregularity: 0.2,
  outlineFrequency: 2.2,
  noiseSize: [3.4, 3.4],
  noiseTone: 0.55,
  noiseHeight: 1.6,
  gloss: 0.25,
})
const CRUMB = defineShape({
  colors: ['#dc9c42', '#f6dca0'],
  size: [0.6, 0.45, 0.4],
  irregularity: 0.4,
  isDraped: true,
  opacity: 0.7,
  gloss: 0,
})

function getLemonPith(u, v) {
  const distance = Math.hypot(u, v)
  const membrane = smoothStep(0.16, 0.04, distance * Math.abs(Math.sin(4.5 * Math.atan2(v, u))))
  return 0.6 * Math.max(membrane, smoothStep(0.74, 0.8, distance)) * smoothStep(0.93, 0.88, distance)
}

const LEMON = defineShape({
  colors: ['#f7c60f', '#f9e162', '#fffbe0'],
  size: [8.5, 8.5, 1.4],
  profile: SLAB,
  tones: createCurve(distance => (distance < 0.9 ? 0.38 : 0.05)),
  getPattern: getLemonPith,
  noiseSize: [1.2, 1.2],
  noiseTone: 0.15,
  noiseHeight: 0.07,
  gloss: 0.7,
})

export function drawKaraage(scene) {
  drawPlate(scene)
  scene.drawShapeRing(LETTUCE, 6, { x: -3, y: -4, spread: 18, elevation: PLATE_LEVEL + 1.6 })
  scene.drawShapeRing(CHICKEN, 7, { x: -2, y: -2, spread: 20, elevation: PLATE_LEVEL + 3 })
  scene.drawShapeRing(CHICKEN, 3, { x: -2, y: -2, spread: 9, elevation: PLATE_LEVEL + 9.5 })
  scene.scatterShapes(CRUMB, 260, { x: -2, y: -2, spread: 23 })
  scene.drawShape(LEMON, { x: 28, y: 13, elevation: PLATE_LEVEL + 6 })
  scene.drawShape(LEMON, { x: 21, y: 21, elevation: PLATE_LEVEL + 7.5 })
  scene.scatterShapes(CHERRY_TOMATO, 2, { x: -22, y: 25, spread: 6.5, elevation: PLATE_LEVEL + 4 })
  drawChopsticks(scene, 5)
}
