import { drawDishPicture } from './drawDishPicture'

self.onmessage = ({ data: request, ports: [replyPort] }) => {
  // An unhandled rejection would not reach the worker's `error` event.
  drawDishPicture(request).then(blob => replyPort.postMessage(blob), reportError)
}
