import { createCurve, smoothStep } from './interpolation'
import { SMOOTH_NOISE } from './noise'
import { defineShape } from './shapes'

function getLeafVeins(u, v) {
  const midrib = smoothStep(0.12, 0, Math.abs(v))
  const sideVeins = smoothStep(0.7, 1, Math.sin(11 * u - 7 * Math.abs(v)))
  return 0.3 * Math.max(midrib, 0.5 * sideVeins)
}

const LEAF = { pinch: 0.4, taper: 0.25, bend: 0.15, getPattern: getLeafVeins, patternHeight: -0.5, noise: SMOOTH_NOISE }

export const BASIL = defineShape({
  ...LEAF,
  colors: ['#1f6318', '#3f9028', '#8cc653'],
  size: [6, 3.5, 1.5],
  depth: -0.8,
  gloss: 0.25,
})
export const LETTUCE = defineShape({
  ...LEAF,
  colors: ['#3f8f21', '#86c23c', '#dcefa0'],
  size: [17, 14, 1.5],
  pinch: 0,
  taper: 0,
  irregularity: 0.14,
  outlineFrequency: 4,
  noiseHeight: 0.9,
  tones: createCurve(distance => 0.75 - 0.5 * distance),
  noiseTone: 0.15,
  gloss: 0.2,
})
export const PARSLEY = defineShape({
  colors: ['#24601a', '#5a9c2c'],
  size: [0.75, 0.45, 0.25],
  irregularity: 0.5,
  isDraped: true,
  gloss: 0.1,
})
export const PEPPER = defineShape({ colors: ['#24140c', '#553019'], size: [0.3, 0.2, 0.1], isDraped: true, gloss: 0 })
export const SESAME = defineShape({
  colors: ['#ecd19a', '#fff4d6'],
  size: [0.75, 0.4, 0.35],
  taper: 0.3,
  isDraped: true,
})
export const SCALLION = defineShape({
  colors: ['#2f8420', '#6db836', '#d5eba0'],
  size: [1.9, 1.55, 0.8],
  ringWidth: 0.48,
  irregularity: 0.15,
  depth: -0.4,
  noiseSize: [7, 7],
  noiseTone: 0.7,
})
export const STRAWBERRY = defineShape({
  colors: ['#b00f18', '#e0221f', '#ee4a2c', '#f8d372'],
  size: [6.6, 5, 5],
  taper: 0.32,
  irregularity: 0.06,
  gloss: 0.75,
  tones: createCurve(() => 0.25),
  noiseTone: 0.14,
  getPattern: (u, v) => 0.7 * smoothStep(0.72, 1, Math.sin(10 * u) * Math.sin(11 * v)) ** 2 - 0.12 * u,
  patternHeight: -0.25,
})
export const BLUEBERRY = defineShape({
  colors: ['#15142e', '#34406f', '#7384b3'],
  size: [2.7, 2.6, 3],
  profile: createCurve(distance => Math.sqrt(1 - distance ** 2) - 0.15 * smoothStep(0.32, 0.15, distance)),
  tones: createCurve(distance => 0.55 * smoothStep(0.12, 0.32, distance)),
  gloss: 0.18,
})
export const POWDERED_SUGAR = defineShape({ colors: ['#ffffff'], size: [0.2, 0.17, 0], isDraped: true, opacity: 0.85 })
export const CHERRY_TOMATO = defineShape({
  colors: ['#d41f12', '#f04a1e'],
  size: [4.6, 4.3, 5],
  gloss: 0.9,
  noise: SMOOTH_NOISE,
  noiseSize: [6, 6],
})

const FLORET = defineShape({
  colors: ['#1c5514', '#3f8a22', '#8cc243'],
  size: [2.9, 2.7, 2.6],
  irregularity: 0.2,
  noiseSize: [0.6, 0.6],
  noiseTone: 0.55,
  noiseHeight: 0.25,
  depth: 1.2,
  gloss: 0.1,
})
const STALK = defineShape({ colors: ['#7fb544', '#b9db78'], size: [6, 2, 2.5], squareness: 0.8, taper: 0.2 })

export function drawBroccoli(scene, { x, y }) {
  scene.drawShape(STALK, { x: x + 2, y: y + 5, angle: 1.2 })
  scene.scatterShapes(FLORET, 14, { x, y, spread: 5.2 })
}
