import { BASIL, BLUEBERRY, POWDERED_SUGAR, STRAWBERRY } from '../garnishes'
import { CUSHION, defineShape, SLAB } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const PASTRY = { colors: ['#bd742a', '#e0a552', '#f2cb83'], noiseHeight: 0.15, noiseSize: [2, 2], gloss: 0.05 }
const CRUST = defineShape({ ...PASTRY, size: [36, 36, 4], ringWidth: 0.13, profile: CUSHION })
const FLUTE = defineShape({ ...PASTRY, size: [2.9, 2.9, 4.4], profile: CUSHION })
const CUSTARD = defineShape({ colors: ['#fbe08e', '#fff2c2'], size: [34, 34, 3], profile: SLAB })
const CREAM = defineShape({
  colors: ['#fdf4e0', '#fffffb'],
  size: [3.2, 3.2, 3],
  getPattern: (u, v) => Math.sin(7 * Math.atan2(v, u) + 4 * Math.hypot(u, v)),
  patternHeight: 0.25,
  gloss: 0.1,
})

export function drawTart(scene) {
  drawPlate(scene)
  scene.drawShape(CUSTARD)
  scene.drawShape(CRUST, { elevation: PLATE_LEVEL + 1 })
  scene.drawShapeRing(FLUTE, 40, { spread: 35, elevation: PLATE_LEVEL + 0.6 })
  const berryCount = 14
  for (const position of scene.random.getRingPositions(berryCount, { spread: 24 })) {
    const creamAngle = position.angle + Math.PI / berryCount
    scene.drawShape(CREAM, { x: 29 * Math.cos(creamAngle), y: 29 * Math.sin(creamAngle), elevation: PLATE_LEVEL + 4 })
    scene.drawShape(STRAWBERRY, { ...position, elevation: PLATE_LEVEL + 3 })
  }
  scene.drawShapeRing(STRAWBERRY, 8, { spread: 13.5, elevation: PLATE_LEVEL + 5 })
  scene.drawShape(CREAM, { scale: 2.5, elevation: PLATE_LEVEL + 4 })
  scene.drawShapeRing(BLUEBERRY, scene.random.pickItem([5, 7]), { spread: 19, elevation: PLATE_LEVEL + 7.5 })
  for (const position of scene.random.getRingPositions(3, { spread: 3 }))
    scene.drawShape(BASIL, { ...position, scale: 0.6 })
  scene.scatterShapes(POWDERED_SUGAR, 700, { spread: 41 })
}
