import { CHERRY_TOMATO, drawBroccoli, LETTUCE, PARSLEY } from '../garnishes'
import { SMOOTH_NOISE } from '../noise'
import { CUSHION, defineShape } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const OMELET = defineShape({
  colors: ['#f2ab1c', '#fcd03c', '#ffe98c'],
  size: [35, 19, 10],
  pinch: 0.2,
  irregularity: 0.04,
  noiseSize: [6, 10],
  noiseTone: 0.45,
  noiseHeight: 0.45,
  gloss: 0.35,
})
const KETCHUP = defineShape({
  colors: ['#ad1408', '#d92d10'],
  size: [7.5, 17, 1.5],
  profile: CUSHION,
  squareness: 0.5,
  irregularity: 0.18,
  isDraped: true,
  noise: SMOOTH_NOISE,
  noiseHeight: 0.25,
  gloss: 0.9,
})
const KETCHUP_POOL = { ...KETCHUP, size: [15, 8, 1.5] }

export function drawOmurice(scene) {
  drawPlate(scene)
  scene.drawShape(LETTUCE, { x: 9, y: -21, angle: -0.3, elevation: PLATE_LEVEL + 1 })
  drawBroccoli(scene, { x: -17, y: -21 })
  drawBroccoli(scene, { x: -6, y: -25 })
  scene.scatterShapes(CHERRY_TOMATO, 2, { x: 13, y: -22, spread: 6.5, elevation: PLATE_LEVEL + 3 })
  scene.drawShape(KETCHUP_POOL, { x: 1, y: 26 })
  scene.drawShape(OMELET, { y: 5, elevation: PLATE_LEVEL + 0.5 })
  scene.drawShape(KETCHUP, { y: 12 })
  scene.scatterShapes(PARSLEY, 40, { y: 4, spread: 6 })
  scene.scatterShapes(PARSLEY, 30, { y: 5, spread: 28 })
}
