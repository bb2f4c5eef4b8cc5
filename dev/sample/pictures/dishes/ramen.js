import { SCALLION, SESAME } from '../garnishes'
import { createCurve, smoothStep } from '../interpolation'
import { CUSHION, defineShape, SLAB } from '../shapes'
import { drawBowl, drawChopsticks } from '../tableware'

const BROTH_LEVEL = 7
const getSpiral = (u, v, frequency) => Math.sin(Math.atan2(v, u) + frequency * Math.hypot(u, v))

const BROTH = defineShape({
  colors: ['#6b300b', '#9c5615', '#cf9030'],
  size: [38, 38, 0.2],
  profile: SLAB,
  noiseSize: [12, 12],
  coating: 0.9,
})
const OIL = defineShape({ colors: ['#f0bd52'], size: [0.9, 0.85, 0.18], isDraped: true, opacity: 0.45, gloss: 0.8 })
const NOODLE = defineShape({
  colors: ['#f2cb62', '#fde9a0'],
  size: [15, 10, 0.9],
  ringWidth: 0.115,
  irregularity: 0.14,
  coating: 1,
  gloss: 0.6,
})
const NORI = defineShape({
  colors: ['#0f170d', '#2f3f20'],
  size: [11, 8, 0.4],
  profile: SLAB,
  squareness: 1,
  noiseSize: [0.8, 1.6],
  noiseHeight: 0.12,
  noiseTone: 0.6,
  gloss: 0.1,
})
const PORK = defineShape({
  colors: ['#66280d', '#b9713f', '#e0ab86', '#f8e4c6'],
  size: [11.5, 10, 1.4],
  profile: SLAB,
  irregularity: 0.1,
  tones: createCurve(distance => 0.6 - 0.55 * smoothStep(0.76, 0.97, distance)),
  getPattern: (u, v) => 0.25 * smoothStep(0.3, 1, getSpiral(u, v, 11)),
  noiseTone: 0.2,
  noiseHeight: 0.15,
})
const BAMBOO_SHOOT = defineShape({
  colors: ['#a9702a', '#e0b463'],
  size: [6.5, 1.6, 1.2],
  profile: CUSHION,
  squareness: 0.95,
  noiseSize: [9, 0.8],
  noiseTone: 0.6,
})
const EGG_WHITE = defineShape({
  colors: ['#fffdf4', '#fbf1da', '#c98f4a'],
  size: [8.6, 6.6, 2],
  profile: SLAB,
  taper: 0.12,
  tones: createCurve(distance => distance ** 9),
  noiseTone: 0.05,
})
const EGG_YOLK = defineShape({
  colors: ['#ee7506', '#fba318', '#fdd056'],
  size: [4.4, 4.1, 0.6],
  isDraped: true,
  tones: createCurve(distance => 0.15 + 0.8 * distance ** 3),
  noiseTone: 0.15,
  noiseHeight: 0.08,
  gloss: 0.9,
})
const FISH_CAKE = defineShape({
  colors: ['#fffdf8', '#fffdf8', '#ee4f86'],
  size: [5, 5, 1],
  profile: SLAB,
  irregularity: 0.08,
  getPattern: (u, v) => getSpiral(u, v, 17) * smoothStep(0.75, 0.65, Math.hypot(u, v)),
  noiseTone: 0,
})

export function drawRamen(scene) {
  drawBowl(scene)
  scene.drawShape(BROTH, { elevation: BROTH_LEVEL })
  scene.scatterShapes(OIL, 150, { spread: 33 })
  for (const position of scene.random.scatterPositions(42, { y: 2, spread: 18 })) {
    scene.drawShape(NOODLE, {
      ...position,
      angle: position.angle / 6,
      tilt: 0.08,
      elevation: BROTH_LEVEL + scene.random.getNumber(-0.3, 0.7),
    })
  }
  const elevation = BROTH_LEVEL + 2.5
  scene.drawShape(NORI, { x: 9, y: -29, angle: -1.3, tilt: 0.2, elevation: elevation + 1 })
  scene.drawShape(NORI, { x: 19, y: -25, angle: -0.9, tilt: 0.2, elevation: elevation + 2 })
  for (const [x, y] of [
    [-12, -20],
    [-20, -9],
    [-21, 4],
  ])
    scene.drawShape(PORK, { x, y, angle: -1.2, tilt: 0.09, elevation })
  for (const y of [19, 22, 25, 28])
    scene.drawShape(BAMBOO_SHOOT, { x: y - 33, y, angle: scene.random.getNumber(-0.7, -0.3), elevation })
  for (const position of [
    { x: 21, y: -5, angle: -0.4 },
    { x: 20, y: 10, angle: 0.3 },
  ]) {
    scene.drawShape(EGG_WHITE, { ...position, elevation })
    scene.drawShape(EGG_YOLK, position)
  }
  scene.drawShape(FISH_CAKE, { x: 6, y: -15, elevation: elevation + 1 })
  scene.scatterShapes(SCALLION, 28, { spread: 6.5 })
  scene.scatterShapes(SESAME, 40, { spread: 24 })
  drawChopsticks(scene, 11)
}
