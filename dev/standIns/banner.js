const BANNER_STYLE = `
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #303030;
  box-shadow: 0 6px 24px #00000055;
  color: #ffffff;
  font: 15px/20px system-ui, sans-serif;
  text-align: start;
  cursor: pointer;
`

/** Shows a button above the app, as the system shows a notification. A click removes it and calls `onPress`. */
export function showBanner({ title, body, onPress }) {
  const heading = document.createElement('strong')
  heading.textContent = title
  const banner = document.createElement('button')
  banner.dataset.testid = 'system-banner'
  banner.style.cssText = BANNER_STYLE
  banner.append(heading, document.createElement('br'), body)
  banner.addEventListener('click', () => {
    banner.remove()
    onPress()
  })
  document.body.append(banner)
}
