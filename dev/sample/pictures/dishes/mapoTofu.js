import { PEPPER, SCALLION } from '../garnishes'
import { createCurve } from '../interpolation'
import { defineShape, SLAB } from '../shapes'
import { drawBowl } from '../tableware'

const SAUCE_LEVEL = 6.5
const SAUCE = defineShape({
  colors: ['#7f1a07', '#bb3409', '#e8700f'],
  size: [38, 38, 0.4],
  profile: SLAB,
  tones: createCurve(distance => 0.4 + 0.6 * distance ** 10),
  noiseSize: [5, 5],
  noiseHeight: 0.4,
  coating: 0.8,
  gloss: 0.8,
})
const TOFU = defineShape({
  colors: ['#e2812f', '#f8cf8e', '#fff1d2'],
  size: [4.5, 4.2, 3],
  profile: SLAB,
  squareness: 0.94,
  irregularity: 0.05,
  coating: 2.6,
  noiseSize: [6, 6],
  noiseTone: 0.55,
  noiseHeight: 0.08,
  gloss: 0.7,
})
const MINCED_PORK = defineShape({
  colors: ['#5a200b', '#a3501e'],
  size: [1.6, 1.2, 1.1],
  outlineFrequency: 2,
  irregularity: 0.4,
  depth: 0.3,
  noiseSize: [1.2, 1.2],
  noiseHeight: 0.25,
  coating: 0.6,
  gloss: 0.55,
})
const CHILI_FLAKE = defineShape({
  colors: ['#8e0f06', '#d92a0c'],
  size: [0.7, 0.4, 0.1],
  irregularity: 0.4,
  isDraped: true,
})
const CHILI_OIL = defineShape({
  colors: ['#c7350a', '#e96510'],
  size: [5, 2.5, 0.1],
  irregularity: 0.5,
  isDraped: true,
  feather: 0.5,
  opacity: 0.55,
  gloss: 0.9,
})

export function drawMapoTofu(scene) {
  drawBowl(scene)
  scene.drawShape(SAUCE, { elevation: SAUCE_LEVEL })
  scene.scatterShapes(MINCED_PORK, 230, { spread: 31 })
  scene.scatterShapes(TOFU, 20, { spread: 30, elevation: SAUCE_LEVEL - 0.2 })
  scene.scatterShapes(TOFU, 10, { spread: 21, elevation: SAUCE_LEVEL + 1.8 })
  scene.scatterShapes(CHILI_OIL, 22, { spread: 26 })
  scene.scatterShapes(MINCED_PORK, 60, { spread: 25 })
  scene.scatterShapes(CHILI_FLAKE, 120, { spread: 32 })
  scene.scatterShapes(PEPPER, 160, { spread: 20 })
  scene.scatterShapes(SCALLION, 21, { spread: 24 })
  scene.scatterShapes(SCALLION, 16, { spread: 6 })
}
