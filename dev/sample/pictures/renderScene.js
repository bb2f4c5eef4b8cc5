// The light is a window at the top left, so its direction has equal x and y components.
const LIGHT_XY = 0.46
const LIGHT_Z = 0.76
const HIGHLIGHT_XY = 0.27
const HIGHLIGHT_Z = 0.924
const HIGHLIGHT_SHARPNESS = 42
const AMBIENT_LIGHT = 0.71
const DIRECT_LIGHT = 0.43
const LIGHT_FALLOFF = 0.12
const SHADOW_SLOPE = 0.62
const SHADOW_SOFTNESS = 1.3
const OCCLUSION_RADIUS = 1.3
const OCCLUSION_STRENGTH = 0.26
/** Light scatters inside food, so its shadows are more saturated, not gray. */
const SHADOW_SATURATION = 0.85
/** How much darker a shadow is in green than in red, and in blue than in green. */
const SHADOW_WARMTH = 0.13

/** `Math.max(0, value)` without a branch, which is measurably faster once a pixel. */
const clampPositive = value => (value + Math.abs(value)) / 2

function blurHeights({ size, heights, pixelsPerUnit }) {
  const blurred = heights.slice()
  const decay = Math.exp(-1 / (OCCLUSION_RADIUS * pixelsPerUnit))
  const blendPixel = (index, neighborIndex) => {
    blurred[index] += (blurred[neighborIndex] - blurred[index]) * decay
  }
  for (let start = 0; start < blurred.length; start += size) {
    for (let index = start + 1; index < start + size; index++) blendPixel(index, index - 1)
    for (let index = start + size - 2; index >= start; index--) blendPixel(index, index + 1)
  }
  for (let index = size; index < blurred.length; index++) blendPixel(index, index - size)
  for (let index = blurred.length - size - 1; index >= 0; index--) blendPixel(index, index + size)
  return blurred
}

/** Returns the `ImageData` of `scene` with diffuse light, cast shadows, ambient occlusion and highlights. */
export function renderScene(scene) {
  const { size, heights, materials, pixelsPerUnit } = scene
  const pixels = new Uint8ClampedArray(materials.length).fill(255)
  const blurredHeights = blurHeights(scene)
  // The height of the shadow volume in each column. Averaging two neighbors softens a shadow as it lengthens.
  const shadowHeights = heights.slice(0, size)

  for (let row = 0; row < size; row++) {
    const above = row > 0 ? -size : 0
    const below = row < size - 1 ? size : 0
    for (let column = 0; column < size; column++) {
      const index = row * size + column
      const left = column > 0 ? -1 : 0
      const right = column < size - 1 ? 1 : 0
      const height = heights[index]
      const slopeX = ((heights[index + right] - heights[index + left]) * pixelsPerUnit) / 2
      const slopeY = ((heights[index + below] - heights[index + above]) * pixelsPerUnit) / 2
      const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1)

      const castHeight = (shadowHeights[column] + shadowHeights[column + left]) / 2 - SHADOW_SLOPE / pixelsPerUnit
      const shadowDepth = clampPositive(castHeight - height)
      shadowHeights[column] = height + shadowDepth
      const visibility = SHADOW_SOFTNESS / (SHADOW_SOFTNESS + shadowDepth)
      const occlusion = 1 + OCCLUSION_STRENGTH * clampPositive(blurredHeights[index] - height)
      const diffuse = clampPositive(((slopeX + slopeY) * LIGHT_XY + LIGHT_Z) * normalZ)
      const exposure = 1 + LIGHT_FALLOFF * (0.5 - (row + column) / (2 * size))
      const light = (AMBIENT_LIGHT / occlusion + DIRECT_LIGHT * diffuse * visibility) * exposure
      const saturation = SHADOW_SATURATION * clampPositive(1 - light)
      const deviation = HIGHLIGHT_SHARPNESS * (1 - ((slopeX + slopeY) * HIGHLIGHT_XY + HIGHLIGHT_Z) * normalZ)
      const highlight = (materials[4 * index + 3] * visibility) / (1 + deviation * deviation * deviation)

      for (let channel = 0; channel < 3; channel++) {
        const offset = 4 * index + channel
        const value = materials[offset] * light * (1 - saturation * (1 - materials[offset] + SHADOW_WARMTH * channel))
        pixels[offset] = 255 * (value + (1 - value) * highlight)
      }
    }
  }
  return new ImageData(pixels, size)
}
