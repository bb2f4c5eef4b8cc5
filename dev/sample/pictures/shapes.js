import { createCurve, mixValues, smoothStep } from './interpolation'
import { ROUGH_NOISE } from './noise'

// Cross-sections: the relative height from a shape's center (0) to its edge (1).
const DOME = createCurve(distance => Math.sqrt(1 - distance ** 2))
export const CUSHION = createCurve(distance => Math.sqrt(1 - distance ** 5))
export const SLAB = createCurve(distance => Math.sqrt(1 - distance ** 16))
export const MOUND = createCurve(distance => smoothStep(1, 0, distance))

/** Lengths are in scene units; a picture is 100 units wide. A tone selects a color: 0 is the first, 1 the last. */
const DEFAULT_SHAPE = {
  /** Half the length, half the width, and the height. */
  size: [1, 1, 1],
  profile: DOME,
  /** 0 is an ellipse and 1 a rectangle. */
  squareness: 0,
  /** Narrows one end. */
  taper: 0,
  /** Narrows both ends. */
  pinch: 0,
  bend: 0,
  /** Distorts the outline with noise. */
  irregularity: 0,
  outlineFrequency: 1,
  /** Above 0, the shape is a ring with this fraction of the radius as its thickness. */
  ringWidth: 0,
  /** A draped shape follows the surface below it. Others are rigid and intersect it. */
  isDraped: false,
  /** How far a rigid shape sinks below the surface at its center. */
  depth: 0,
  /** The height up to which the color of the surface, such as a sauce, coats a rigid shape. */
  coating: 0.15,
  opacity: 1,
  /** The fraction of the radius over which the edge fades out. */
  feather: 0,
  gloss: 0.4,
  noise: ROUGH_NOISE,
  /** The length and width of the noise's features. */
  noiseSize: [3, 3],
  noiseTone: 0.3,
  noiseHeight: 0,
  /** The tone from center to edge. */
  tones: createCurve(() => 0.5),
  /** Maps the shape's coordinates, each -1 to 1, to an offset of the tone, which `patternHeight` also embosses. */
  getPattern: null,
  patternHeight: 0,
}

function createChannelRamp(colors, channelIndex) {
  const values = colors.map(color => parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255)
  return createCurve(tone => {
    const position = tone * (values.length - 1)
    return mixValues(values[Math.floor(position)], values[Math.ceil(position)], position % 1)
  })
}

/** Returns a shape for `Scene.drawShape`. `colors` is a list of #rrggbb values. */
export function defineShape({ colors, ...properties }) {
  return { ...DEFAULT_SHAPE, ...properties, ramps: [0, 1, 2].map(index => createChannelRamp(colors, index)) }
}
