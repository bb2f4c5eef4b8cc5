import { BASIL, PARSLEY, PEPPER } from '../garnishes'
import { defineShape } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const NEST = defineShape({ colors: ['#cf8a2c', '#e8b24e'], size: [29, 29, 2] })
const NOODLE = defineShape({
  colors: ['#eeb548', '#fbdf8a'],
  size: [17, 13, 0.9],
  ringWidth: 0.095,
  irregularity: 0.12,
  noiseSize: [12, 12],
  noiseTone: 0.6,
})
const SAUCE = defineShape({
  colors: ['#98180a', '#cb3010', '#e75c1e'],
  size: [21, 20, 3.5],
  irregularity: 0.3,
  noiseTone: 0.5,
  noiseHeight: 0.7,
  coating: 0.5,
  gloss: 0.6,
})
const SAUCE_STAIN = defineShape({
  colors: ['#c22c0e', '#e2581a'],
  size: [4, 3.2, 0.3],
  irregularity: 0.45,
  isDraped: true,
  feather: 0.4,
  opacity: 0.85,
  gloss: 0.7,
})
const MEATBALL = defineShape({
  colors: ['#4f210d', '#8a4219', '#b3692f'],
  size: [6, 5.8, 6],
  irregularity: 0.08,
  noiseSize: [2, 2],
  noiseTone: 0.5,
  noiseHeight: 0.35,
  coating: 1.5,
  gloss: 0.45,
})
const PARMESAN = defineShape({
  colors: ['#f8e7b4', '#fffbe8'],
  size: [0.8, 0.3, 0.3],
  irregularity: 0.3,
  isDraped: true,
  gloss: 0,
})

export function drawSpaghetti(scene) {
  const { random } = scene
  drawPlate(scene)
  scene.drawShape(NEST)
  random.scatterPositions(75, { spread: 19 }).forEach((position, index) => {
    const tangentAngle = Math.atan2(position.y, position.x) + Math.PI / 2
    scene.drawShape(NOODLE, {
      ...position,
      angle: tangentAngle,
      tilt: 0.07,
      elevation: PLATE_LEVEL + 1.8 + index * 0.015,
    })
  })
  scene.drawShape(SAUCE_STAIN, { scale: 5.5 })
  scene.drawShape(SAUCE, { elevation: PLATE_LEVEL + 3.8 })
  for (const position of random.getRingPositions(random.pickItem([5, 6]), { spread: 14 })) {
    scene.drawShape(MEATBALL, { ...position, elevation: PLATE_LEVEL + 5 })
    scene.drawShape(SAUCE_STAIN, position)
  }
  scene.scatterShapes(PARMESAN, 200, { spread: 14 })
  scene.scatterShapes(PARSLEY, 60, { spread: 30 })
  scene.scatterShapes(PEPPER, 70, { spread: 34 })
  scene.drawShapeRing(BASIL, 3, { spread: 4.6, elevation: PLATE_LEVEL + 10 })
}
