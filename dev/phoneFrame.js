const MAX_PHONE_WIDTH_PX = 500

const PAGE_STYLE = `
  display: grid;
  place-items: center;
  color-scheme: light dark;
  background: light-dark(#e4e1d3, #0f0e0c);
`
const FRAME_STYLE = `
  width: 390px;
  height: min(844px, 100vh);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 12px 48px #00000033;
`

export function isDesktopWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH_PX
}

/** Loads the page again in a phone-sized iframe, because `Modal` and `Dimensions` use the size of the window. */
export function showPhoneFrame() {
  const frame = document.createElement('iframe')
  frame.title = document.title
  frame.src = window.location.href
  frame.style.cssText = FRAME_STYLE
  document.body.style.cssText = PAGE_STYLE
  document.body.replaceChildren(frame)
}
