const MAX_PHONE_WIDTH_PX = 500

export function isDesktopWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH_PX
}

/** Loads the page again in a phone-sized iframe, because `Modal` and `Dimensions` use the size of the window. */
export function showPhoneFrame() {
  const frame = document.createElement('iframe')
  frame.title = document.title
  frame.src = window.location.href
  frame.className = 'phone-frame'
  document.body.replaceChildren(frame)
}
