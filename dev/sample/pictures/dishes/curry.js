import { PARSLEY, PEPPER } from '../garnishes'
import { createCurve } from '../interpolation'
import { CUSHION, defineShape, SLAB } from '../shapes'
import { drawPlate, PLATE_LEVEL } from '../tableware'

const RICE_MOUND = defineShape({ colors: ['#f6eedb', '#fffdf5'], size: [19.5, 28, 4], irregularity: 0.08, gloss: 0 })
const RICE_GRAIN = defineShape({ colors: ['#f3e9d3', '#fdf9ee'], size: [1.55, 0.75, 0.62], depth: 0.16, gloss: 0.7 })
const SAUCE = defineShape({
  colors: ['#77330a', '#a3520f', '#cf861e'],
  size: [27, 33, 2.6],
  profile: SLAB,
  irregularity: 0.1,
  tones: createCurve(distance => 0.42 + 0.4 * distance ** 20),
  noiseSize: [7, 7],
  noiseHeight: 0.6,
  gloss: 0.65,
  coating: 0.4,
})
const CHUNK = {
  profile: CUSHION,
  squareness: 0.6,
  irregularity: 0.22,
  coating: 2.2,
  opacity: 0.88,
  gloss: 0.65,
  noiseHeight: 0.2,
  noiseSize: [4, 4],
}
const CHICKEN = defineShape({
  ...CHUNK,
  colors: ['#7a3810', '#bd7730', '#e2ac62'],
  size: [6.4, 4.8, 3.6],
  outlineFrequency: 1.4,
  noiseHeight: 0.6,
  noiseTone: 0.6,
})
const POTATO = defineShape({ ...CHUNK, colors: ['#dea238', '#f7d273'], size: [5, 4.2, 3.6] })
const CARROT = defineShape({ ...CHUNK, colors: ['#e2530e', '#fa8420'], size: [4.2, 3.3, 3.7], taper: 0.25 })
const PICKLE = defineShape({
  colors: ['#a81216', '#e33b26'],
  size: [2, 1.1, 1],
  squareness: 0.7,
  depth: 0.3,
  gloss: 0.8,
})

export function drawCurry(scene) {
  drawPlate(scene)
  scene.drawShape(RICE_MOUND, { x: -13 })
  for (const y of [-10, 10]) scene.scatterShapes(RICE_GRAIN, 560, { x: -14, y, spread: 20 })
  scene.drawShape(SAUCE, { x: 11, elevation: PLATE_LEVEL + 1.6 })
  const chunks = [CHICKEN, CARROT, POTATO]
  for (const y of [-13, 13]) {
    scene.random.scatterPositions(7, { x: 16, y, spread: 13.5 }).forEach((position, index) => {
      scene.drawShape(chunks[index % chunks.length], { ...position, elevation: PLATE_LEVEL + 3.4, tilt: 0.15 })
    })
  }
  scene.scatterShapes(PICKLE, 22, { x: -21, y: scene.random.pickItem([-21, 21]), spread: 4.5 })
  scene.scatterShapes(PARSLEY, 45, { x: -13, spread: 7 })
  scene.scatterShapes(PEPPER, 70, { x: 16, spread: 19 })
}
