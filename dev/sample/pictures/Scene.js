import { clampUnit, TABLE_LENGTH } from './interpolation'
import { sampleNoise, SMOOTH_NOISE } from './noise'

const SCENE_WIDTH = 100

/** A table seen from above, as a height, a color and a gloss for each pixel. `renderScene` lights it. */
export class Scene {
  /** @param {{ x: number, y: number, angle: number, zoom: number }} camera */
  constructor(size, random, camera) {
    this.size = size
    this.heights = new Float32Array(size * size)
    // Red, green, blue and gloss, each 0 to 1.
    this.materials = new Float32Array(4 * size * size)
    this.random = random
    this.camera = camera
    this.pixelsPerUnit = (camera.zoom * size) / SCENE_WIDTH
  }

  /** `elevation` is the height of the shape's underside; by default it rests on the surface. `tilt` raises one end. */
  drawShape(shape, { x = 0, y = 0, angle = 0, scale = 1, tilt = 0, elevation } = {}) {
    const { size } = this
    const { column, row } = this.#projectPoint(x, y)
    const clampPixel = value => Math.round(clampUnit(value / size) * (size - 1))
    const base = elevation ?? this.heights[clampPixel(row) * size + clampPixel(column)] - shape.depth
    this.#rasterizeShape(shape, { column, row, angle: angle + this.camera.angle, scale, tilt, base })
  }

  scatterShapes(shape, count, { elevation, ...area }) {
    for (const position of this.random.scatterPositions(count, area)) {
      this.drawShape(shape, { ...position, elevation, tilt: this.random.getNumber(-0.25, 0.25) })
    }
  }

  drawShapeRing(shape, count, { elevation, ...area }) {
    for (const position of this.random.getRingPositions(count, area)) this.drawShape(shape, { ...position, elevation })
  }

  #projectPoint(x, y) {
    const { size, camera, pixelsPerUnit } = this
    const offsetX = (x - camera.x) * pixelsPerUnit
    const offsetY = (y - camera.y) * pixelsPerUnit
    return {
      column: size / 2 + offsetX * Math.cos(camera.angle) - offsetY * Math.sin(camera.angle),
      row: size / 2 + offsetX * Math.sin(camera.angle) + offsetY * Math.cos(camera.angle),
    }
  }

  /** `u` and `v` run from -1 to 1 along and across the shape, and `distance` from 0 to 1 at its outline. */
  #rasterizeShape(shape, { column: centerColumn, row: centerRow, angle, scale, tilt, base }) {
    const { size, heights, materials, pixelsPerUnit } = this
    const { squareness, taper, pinch, bend, irregularity, ringWidth, profile, isDraped, coating, opacity } = shape
    const { noise, noiseTone, noiseHeight, tones, getPattern, patternHeight, gloss, outlineFrequency } = shape
    const [reds, greens, blues] = shape.ramps
    const [radiusX, radiusY, thickness] = shape.size.map(length => length * scale)
    const frequencyX = radiusX / shape.noiseSize[0]
    const frequencyY = radiusY / shape.noiseSize[1]
    const noiseOffset = this.random.getNumber(0, 100)
    const cosine = Math.cos(angle) / pixelsPerUnit
    const sine = Math.sin(angle) / pixelsPerUnit
    const edgeSharpness = shape.feather
      ? 1 / shape.feather
      : Math.min(radiusX, radiusY) * pixelsPerUnit * (ringWidth / 2 || 1)
    const maxHeight = isDraped
      ? Infinity
      : base + thickness + noiseHeight + Math.abs(tilt * radiusX) + Math.abs(patternHeight)
    const maxU = 1 / (1 - irregularity)
    const minDistance = ringWidth ? (1 - ringWidth) / (1 + irregularity) : 0
    const maxV = maxU * (1 + taper) + bend
    const getBounds = (center, factorX, factorY) => {
      const extent = (Math.abs(factorX) * radiusX * maxU + Math.abs(factorY) * radiusY * maxV) * pixelsPerUnit ** 2
      return Int32Array.of(Math.max(0, center - extent), Math.min(size, center + extent + 1))
    }
    const [startRow, endRow] = getBounds(centerRow, sine, cosine)
    const [startColumn, endColumn] = getBounds(centerColumn, cosine, sine)

    for (let row = startRow; row < endRow; row++) {
      for (let column = startColumn; column < endColumn; column++) {
        const index = row * size + column
        const surface = heights[index]
        if (surface > maxHeight) continue
        const u = ((column - centerColumn) * cosine + (row - centerRow) * sine) / radiusX
        const straightV = ((row - centerRow) * cosine - (column - centerColumn) * sine) / radiusY
        if (Math.abs(u) >= maxU || Math.abs(straightV) >= maxV) continue
        const v = (straightV - bend * u * u) / (1 - taper * u - pinch * u * u)
        let distance = Math.sqrt(u * u + v * v - squareness * clampUnit(u * u) * clampUnit(v * v))
        if (distance >= maxU || distance < minDistance) continue
        if (irregularity) {
          distance *=
            1 + irregularity * sampleNoise(SMOOTH_NOISE, u * outlineFrequency + noiseOffset, v * outlineFrequency)
        }
        if (ringWidth) distance = Math.abs((2 * (1 - distance)) / ringWidth - 1)
        if (distance >= 1) continue

        const curveIndex = (distance * TABLE_LENGTH) | 0
        const noiseValue = sampleNoise(noise, u * frequencyX + noiseOffset, v * frequencyY - 3 * noiseOffset)
        const pattern = getPattern ? getPattern(u, v) : 0
        const relief = thickness * profile[curveIndex] + noiseHeight * noiseValue + patternHeight * pattern
        const rise = isDraped ? relief : base + tilt * radiusX * u + relief - surface
        if (!isDraped && rise <= 0) continue

        const coverage = clampUnit((1 - distance) * edgeSharpness)
        const alpha = coverage * opacity * (isDraped ? 1 : clampUnit(rise / coating))
        const toneIndex = (clampUnit(tones[curveIndex] + noiseTone * noiseValue + pattern) * (TABLE_LENGTH - 1)) | 0
        const offset = 4 * index
        heights[index] += rise * coverage
        materials[offset] += (reds[toneIndex] - materials[offset]) * alpha
        materials[offset + 1] += (greens[toneIndex] - materials[offset + 1]) * alpha
        materials[offset + 2] += (blues[toneIndex] - materials[offset + 2]) * alpha
        materials[offset + 3] += (gloss - materials[offset + 3]) * coverage
      }
    }
  }
}
