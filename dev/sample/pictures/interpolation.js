/** Curves and color ramps are lookup tables of this length, because they are read once a pixel. */
export const TABLE_LENGTH = 1024

export const clampUnit = value => (value < 0 ? 0 : value > 1 ? 1 : value)

export const mixValues = (start, end, fraction) => start + (end - start) * fraction

export function smoothStep(start, end, value) {
  const fraction = clampUnit((value - start) / (end - start))
  return fraction * fraction * (3 - 2 * fraction)
}

/** Returns the lookup table of `getValue` over the range 0 to 1. */
export function createCurve(getValue) {
  return Float32Array.from({ length: TABLE_LENGTH }, (_, index) => getValue(index / (TABLE_LENGTH - 1)))
}
