import { BASIL, PARSLEY, PEPPER } from '../garnishes'
import { createCurve } from '../interpolation'
import { CUSHION, defineShape, MOUND, SLAB } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const CRUST = defineShape({
  colors: ['#94470f', '#dc9a45', '#f6dba0'],
  size: [41, 41, 3],
  ringWidth: 0.2,
  irregularity: 0.035,
  tones: createCurve(distance => 0.45 + 0.45 * distance ** 2),
  noiseSize: [6, 6],
  noiseTone: 0.42,
  noiseHeight: 0.55,
  gloss: 0.06,
})
const SAUCE = defineShape({
  colors: ['#a81a0a', '#d63813', '#ec6c24'],
  size: [35.5, 35.5, 1.4],
  profile: SLAB,
  noiseSize: [4, 4],
  noiseTone: 0.5,
  noiseHeight: 0.3,
  gloss: 0.5,
  coating: 0.5,
})
const MOZZARELLA = defineShape({
  colors: ['#fffcee', '#fdf0c6', '#f5b955'],
  size: [7.2, 6, 0.6],
  profile: CUSHION,
  irregularity: 0.28,
  outlineFrequency: 1.6,
  tones: createCurve(distance => 0.2 + 0.7 * distance ** 4),
  feather: 0.22,
  noiseHeight: 0.12,
  gloss: 0.6,
})
const SPOT = { irregularity: 0.45, isDraped: true, profile: MOUND, feather: 0.7, gloss: 0.1 }
const CHAR = defineShape({ ...SPOT, colors: ['#2c150a', '#69300f'], size: [1.9, 1.3, 0.3], opacity: 0.9 })
const BLISTER = defineShape({ ...SPOT, colors: ['#b45c17', '#dd9636'], size: [1.5, 1.1, 0.25], opacity: 0.8 })
const CUT = defineShape({
  colors: ['#7e2a0e'],
  size: [40, 0.35, -0.6],
  squareness: 1,
  isDraped: true,
  opacity: 0.55,
  gloss: 0,
})

export function drawPizza(scene) {
  const { random } = scene
  drawPlate(scene)
  scene.drawShape(CRUST, { elevation: PLATE_LEVEL + 2.4 })
  scene.drawShape(SAUCE, { elevation: PLATE_LEVEL + 2.4 })
  for (const position of random.scatterPositions(13, { spread: 27 }))
    scene.drawShape(MOZZARELLA, { ...position, elevation: PLATE_LEVEL + 4 })
  for (const position of random.getRingPositions(24, { spread: 37 })) {
    scene.drawShape(CHAR, {
      x: position.x + random.getNumber(-2, 2),
      y: position.y + random.getNumber(-2, 2),
      angle: random.getAngle(),
      scale: random.getNumber(0.3, 1.4),
    })
  }
  scene.scatterShapes(BLISTER, 70, { spread: 30 })
  for (const third of [0, 1, 2]) scene.drawShape(CUT, { angle: (third * Math.PI) / 3 })
  scene.scatterShapes(PARSLEY, 40, { spread: 30 })
  scene.scatterShapes(PEPPER, 80, { spread: 30 })
  scene.scatterShapes(BASIL, random.pickItem([5, 7, 8]), { spread: 26 })
}
