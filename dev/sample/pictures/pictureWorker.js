import { drawDishPicture } from './drawDishPicture'

self.onmessage = ({ data: request }) => {
  // An unhandled rejection would not reach the worker's `error` event.
  drawDishPicture(request).then(blob => self.postMessage(blob), reportError)
}
