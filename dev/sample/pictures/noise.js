import { mixValues, smoothStep } from './interpolation'
import { Random } from './Random'

const TEXTURE_SIZE = 256
const WRAP_MASK = TEXTURE_SIZE - 1
const CELL_SIZE = 32

/** Returns tileable value noise. Each of `amplitudes` adds an octave of twice the previous frequency. */
function createNoiseTexture(amplitudes) {
  const random = new Random(amplitudes.length)
  const texture = new Float32Array(TEXTURE_SIZE ** 2)
  amplitudes.forEach((amplitude, octave) => {
    const cellSize = CELL_SIZE / 2 ** octave
    const cellCount = TEXTURE_SIZE / cellSize
    const lattice = Array.from({ length: cellCount ** 2 }, () => random.getNumber(-amplitude, amplitude))
    const getCorner = (column, row) => lattice[(row % cellCount) * cellCount + (column % cellCount)]
    for (let index = 0; index < texture.length; index++) {
      const x = (index % TEXTURE_SIZE) / cellSize
      const y = Math.floor(index / TEXTURE_SIZE) / cellSize
      const column = Math.floor(x)
      const row = Math.floor(y)
      const fractionX = smoothStep(0, 1, x - column)
      const top = mixValues(getCorner(column, row), getCorner(column + 1, row), fractionX)
      const bottom = mixValues(getCorner(column, row + 1), getCorner(column + 1, row + 1), fractionX)
      texture[index] += mixValues(top, bottom, smoothStep(0, 1, y - row))
    }
  })
  return texture
}

export const SMOOTH_NOISE = createNoiseTexture([0.8, 0.2])
export const ROUGH_NOISE = createNoiseTexture([0.65, 0.42, 0.24, 0.13, 0.06])

/** Returns a value of about -1 to 1 whose features are one unit of `x` and `y` wide. */
export function sampleNoise(texture, x, y) {
  const column = Math.floor(x * CELL_SIZE)
  const row = Math.floor(y * CELL_SIZE)
  const fractionX = x * CELL_SIZE - column
  const left = column & WRAP_MASK
  const right = (column + 1) & WRAP_MASK
  const topOffset = (row & WRAP_MASK) * TEXTURE_SIZE
  const bottomOffset = ((row + 1) & WRAP_MASK) * TEXTURE_SIZE
  const top = texture[topOffset + left] * (1 - fractionX) + texture[topOffset + right] * fractionX
  const bottom = texture[bottomOffset + left] * (1 - fractionX) + texture[bottomOffset + right] * fractionX
  return top + (bottom - top) * (y * CELL_SIZE - row)
}
