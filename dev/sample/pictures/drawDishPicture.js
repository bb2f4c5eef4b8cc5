import { drawCurry } from './dishes/curry'
import { drawGyoza } from './dishes/gyoza'
import { drawKaraage } from './dishes/karaage'
import { drawMapoTofu } from './dishes/mapoTofu'
import { drawNikujaga } from './dishes/nikujaga'
import { drawOmurice } from './dishes/omurice'
import { drawPancakes } from './dishes/pancakes'
import { drawPizza } from './dishes/pizza'
import { drawRamen } from './dishes/ramen'
import { drawSalmon } from './dishes/salmon'
import { drawSpaghetti } from './dishes/spaghetti'
import { drawTart } from './dishes/tart'
import { Random } from './Random'
import { renderScene } from './renderScene'
import { Scene } from './Scene'

const JPEG_QUALITY = 0.95
const DRAW_FUNCTIONS = {
  curry: drawCurry,
  gyoza: drawGyoza,
  karaage: drawKaraage,
  mapoTofu: drawMapoTofu,
  nikujaga: drawNikujaga,
  omurice: drawOmurice,
  pancakes: drawPancakes,
  pizza: drawPizza,
  ramen: drawRamen,
  salmon: drawSalmon,
  spaghetti: drawSpaghetti,
  tart: drawTart,
}
/** The whole plate, then two close-ups. */
const CAMERAS = [
  { x: 0, y: 0, angle: 0, zoom: 1 },
  { x: 12, y: -8, angle: 0.7, zoom: 1.5 },
  { x: -12, y: 12, angle: -1.1, zoom: 1.25 },
]

/**
 * Resolves to the Blob of a square JPEG. `seed` selects the tableware and the arrangement, and `pictureIndex` one of
 * `CAMERAS`.
 */
export async function drawDishPicture({ dishKey, seed, pictureIndex, size }) {
  const random = new Random(seed)
  const camera = CAMERAS[pictureIndex]
  const scene = new Scene(size, random, {
    x: camera.x + random.getNumber(-3, 3),
    y: camera.y + random.getNumber(-3, 3),
    angle: camera.angle + random.getNumber(-0.6, 0.4),
    zoom: camera.zoom * random.getNumber(1.05, 1.2),
  })
  DRAW_FUNCTIONS[dishKey](scene)

  const canvas = new OffscreenCanvas(size, size)
  canvas.getContext('2d', { willReadFrequently: true }).putImageData(renderScene(scene), 0, 0)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
}
