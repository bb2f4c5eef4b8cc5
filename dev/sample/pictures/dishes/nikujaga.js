import { CUSHION, defineShape, SLAB } from '../shapes'
import { drawBowl, drawChopsticks } from '../tableware'

const BROTH_LEVEL = 5
const BROTH = defineShape({
  colors: ['#63320e', '#9c5f1e'],
  size: [37, 37, 0.2],
  profile: SLAB,
  noiseSize: [12, 12],
  coating: 1.2,
})
const POTATO = defineShape({
  colors: ['#cf9134', '#edc062', '#f9df92'],
  size: [8.6, 6.8, 6],
  profile: CUSHION,
  squareness: 0.65,
  taper: 0.25,
  irregularity: 0.18,
  noiseSize: [5, 5],
  noiseHeight: 0.25,
  gloss: 0.35,
})
const CARROT = defineShape({
  colors: ['#dd4f0e', '#f98424'],
  size: [5.8, 4.4, 4.5],
  profile: CUSHION,
  squareness: 0.75,
  taper: 0.35,
  irregularity: 0.12,
  noiseSize: [5, 1.5],
  noiseHeight: 0.08,
  gloss: 0.55,
})
const BEEF = defineShape({
  colors: ['#653115', '#9d5f33', '#d3a370'],
  size: [8, 3.8, 2],
  profile: CUSHION,
  bend: 0.7,
  squareness: 0.6,
  irregularity: 0.28,
  noiseSize: [6, 2],
  noiseTone: 0.55,
  noiseHeight: 0.7,
  depth: 0.3,
  gloss: 0.45,
})
const ONION = defineShape({
  colors: ['#d6a253', '#f5dca0'],
  size: [8, 1.4, 1.2],
  bend: 2.6,
  noiseSize: [12, 0.8],
  opacity: 0.85,
  gloss: 0.8,
})
const SNOW_PEA = defineShape({
  colors: ['#378a1d', '#7cc23a'],
  size: [8.5, 2.4, 1.2],
  profile: CUSHION,
  squareness: 0.4,
  pinch: 0.4,
  bend: 0.5,
  getPattern: (u, v) => 0.25 * Math.cos(15 * u) * (1 - v * v),
  patternHeight: 0.7,
  gloss: 0.4,
})

export function drawNikujaga(scene) {
  drawBowl(scene)
  scene.drawShape(BROTH, { elevation: BROTH_LEVEL })
  scene.scatterShapes(ONION, 20, { spread: 28 })
  scene.scatterShapes(BEEF, 20, { spread: 27, elevation: BROTH_LEVEL + 1.8 })
  const pieces = [POTATO, CARROT, POTATO, BEEF, CARROT, POTATO, BEEF]
  scene.random.scatterPositions(18, { spread: 26 }).forEach((position, index) => {
    const piece = pieces[index % pieces.length]
    scene.drawShape(piece, { ...position, tilt: 0.3, elevation: BROTH_LEVEL + 8 - piece.size[2] })
  })
  for (const offset of [-1, 0, 1]) {
    scene.drawShape(SNOW_PEA, {
      x: 4 * offset,
      y: -2,
      angle: 1.4 + 0.35 * offset,
      elevation: BROTH_LEVEL + 9.5 + 0.5 * offset,
    })
  }
  drawChopsticks(scene, 11)
}
