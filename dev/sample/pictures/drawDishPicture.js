const PICTURE_SIZE = 720

/** Returns the JPEG data URL of a plate seen from above. */
export function drawDishPicture({ seed }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: PICTURE_SIZE, height: PICTURE_SIZE })
  const context = canvas.getContext('2d')
  for (const [radius, color] of [
    [720, '#b98655'],
    [320, '#faf6ec'],
    [220, `hsl(${10 + (seed % 35)} 75% 50%)`],
  ]) {
    context.fillStyle = color
    context.beginPath()
    context.arc(PICTURE_SIZE / 2, PICTURE_SIZE / 2, radius, 0, 2 * Math.PI)
    context.fill()
  }
  return canvas.toDataURL('image/jpeg')
}
