import { CHERRY_TOMATO, drawBroccoli, LETTUCE, PARSLEY } from '../garnishes'
import { defineShape } from '../shapes'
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
const KETCHUP = defineShape({ colors: ['#b81608', '#d92d10'], size: [2.1, 2.1, 1.8], noiseTone: 0, gloss: 0.9 })
const OMELET_POSITION = { y: 5, elevation: PLATE_LEVEL + 0.5 }

function drawKetchupZigzag(scene) {
  const [radiusX, radiusY, height] = OMELET.size
  for (let u = -0.68; u < 0.68; u += 0.001) {
    const v = 0.6 * (1 - u * u) * Math.sin(21 * u)
    const elevation = OMELET_POSITION.elevation + height * Math.sqrt(1 - u * u - v * v)
    scene.drawShape(KETCHUP, { x: u * radiusX + 3 * v, y: OMELET_POSITION.y + v * radiusY, elevation })
  }
}

export function drawOmurice(scene) {
  drawPlate(scene)
  scene.drawShape(LETTUCE, { x: 9, y: -21, angle: -0.3, elevation: PLATE_LEVEL + 1 })
  drawBroccoli(scene, { x: -17, y: -21 })
  drawBroccoli(scene, { x: -6, y: -25 })
  scene.scatterShapes(CHERRY_TOMATO, 2, { x: 13, y: -22, spread: 6.5, elevation: PLATE_LEVEL + 3 })
  scene.drawShape(OMELET, OMELET_POSITION)
  drawKetchupZigzag(scene)
  scene.scatterShapes(PARSLEY, 40, { y: 4, spread: 6 })
  scene.scatterShapes(PARSLEY, 30, { y: 5, spread: 28 })
}
