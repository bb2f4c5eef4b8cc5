import { createCurve, smoothStep } from './interpolation'
import { SMOOTH_NOISE } from './noise'
import { CUSHION, defineShape, SLAB } from './shapes'

/** The height of the inside of a plate or bowl. */
export const PLATE_LEVEL = 2

const PLANKS = {
  size: [90, 90, 0.3],
  profile: SLAB,
  squareness: 1,
  gloss: 0,
  noiseSize: [60, 2.2],
  noiseTone: 0.5,
  noiseHeight: 0.03,
}
const STONE = { ...PLANKS, noiseSize: [16, 11] }
const TABLES = [
  defineShape({ ...PLANKS, colors: ['#a87444', '#c9975f', '#deb67f'] }),
  defineShape({ ...PLANKS, colors: ['#432819', '#65402a', '#83573a'] }),
  defineShape({ ...PLANKS, colors: ['#cfb289', '#e4cda8', '#f0e0c3'] }),
  defineShape({ ...PLANKS, colors: ['#7d4a28', '#9f6638', '#ba8350'] }),
  defineShape({ ...STONE, colors: ['#cfc9bf', '#e6e2d9', '#f2efe8'] }),
  defineShape({ ...STONE, colors: ['#33373a', '#454a4d', '#585d5f'] }),
]

const getBand = position => smoothStep(-0.15, 0.15, Math.sin(position))
const LINEN = {
  size: [40, 36, 0.5],
  profile: SLAB,
  squareness: 0.995,
  gloss: 0,
  noise: SMOOTH_NOISE,
  noiseSize: [30, 9],
  noiseHeight: 0.45,
  noiseTone: 0.04,
}
const getWeave = (u, v) => 0.12 * (Math.abs((u * 73) % 1) + Math.abs((v * 67) % 1) - 1)
const GINGHAM = { ...LINEN, getPattern: (u, v) => getWeave(u, v) + 0.42 * (getBand(u * 33) + getBand(v * 30) - 1) }
const STRIPES = { ...LINEN, getPattern: (u, v) => getWeave(u, v) + 0.35 - 0.7 * getBand(v * 90) * getBand(v * 22.5) }
const NAPKINS = [
  defineShape({ ...GINGHAM, colors: ['#bb4d38', '#e0a08c', '#f7efe2'] }),
  defineShape({ ...GINGHAM, colors: ['#d3a23a', '#e9cf8d', '#f9f3e2'] }),
  defineShape({ ...STRIPES, colors: ['#35527c', '#b9bfc6', '#f5f0e4'] }),
  defineShape({ ...STRIPES, colors: ['#e5e4dc', '#4a6288', '#243a5e'] }),
  defineShape({ ...LINEN, getPattern: getWeave, colors: ['#5c7457', '#8fa485', '#c2cfb5'] }),
  defineShape({ ...STRIPES, colors: ['#b5573a', '#dcc7ab', '#f1e8d6'] }),
]

const createBands = (...bands) =>
  createCurve(
    distance =>
      0.1 +
      0.9 * Math.max(...bands.map(([center, width]) => smoothStep(width + 0.004, width, Math.abs(distance - center)))),
  )
const GRADIENT = createCurve(distance => 0.2 + 0.7 * distance ** 14)
const GLAZES = [
  { colors: ['#fdfbf5', '#f1ede3', '#2f4d86'], tones: createBands([0.955, 0.01], [0.92, 0.002]), noiseTone: 0.05 },
  { colors: ['#f7f0e0', '#e6d9bf', '#7d5433'], tones: createBands([1, 0.018]), noiseTone: 0.25 },
  { colors: ['#b5d2c6', '#8bb5a8', '#5d8479'], tones: GRADIENT, noiseTone: 0.14 },
  { colors: ['#1f3960', '#33588a', '#9db2c6'], tones: GRADIENT, noiseTone: 0.16 },
  { colors: ['#fefdf9', '#f1ede4'], tones: GRADIENT, noiseTone: 0.05 },
  { colors: ['#2b2a2b', '#413e3c', '#8d7660'], tones: GRADIENT, noiseTone: 0.2 },
]

function defineVessels(size, wallStart) {
  const profile = createCurve(distance => smoothStep(wallStart, 1, distance) * Math.sqrt(1 - distance ** 150) + 0.01)
  return GLAZES.map(glaze => defineShape({ ...glaze, size, profile, gloss: 0.3, noiseSize: [2, 2] }))
}

const PLATES = defineVessels([45, 45, 3], 0.68)
const BOWLS = defineVessels([43, 43, 9], 0.7)
const CHOPSTICK = { size: [38, 1, 1.4], squareness: 0.98, taper: 0.35, profile: CUSHION, noiseSize: [20, 1] }
const CHOPSTICKS = [
  defineShape({ ...CHOPSTICK, colors: ['#7e1d14', '#b5351f'] }),
  defineShape({ ...CHOPSTICK, colors: ['#24150f', '#4d2f1e'] }),
]

/** Draws from the top down, because `Scene` skips the pixels that are already covered. */
function drawTableSetting(scene, vessels) {
  const { random } = scene
  scene.drawShape(random.pickItem(vessels), { elevation: PLATE_LEVEL })
  const [napkinPosition] = random.getRingPositions(1, { spread: 38 })
  scene.drawShape(random.pickItem(NAPKINS), { ...napkinPosition, angle: random.getAngle(), elevation: 0.7 })
  scene.drawShape(random.pickItem(TABLES), { elevation: 0 })
}

export function drawPlate(scene) {
  drawTableSetting(scene, PLATES)
}

export function drawBowl(scene) {
  drawTableSetting(scene, BOWLS)
}

/** Lays a pair across the rim of the plate or bowl, whose height is `elevation`. */
export function drawChopsticks(scene, elevation) {
  const chopstick = scene.random.pickItem(CHOPSTICKS)
  scene.drawShape(chopstick, { x: 14, y: 35, angle: Math.PI - 0.24, elevation })
  scene.drawShape(chopstick, { x: 15, y: 38.5, angle: Math.PI - 0.19, elevation })
}
