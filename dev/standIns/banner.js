/** Shows a button above the app, as the system shows a notification. A click removes it and calls `onPress`. */
export function showBanner({ title, body, onPress }) {
  const heading = document.createElement('strong')
  heading.textContent = title
  const banner = document.createElement('button')
  banner.dataset.testid = 'system-banner'
  banner.className = 'system-banner'
  banner.append(heading, document.createElement('br'), body)
  banner.addEventListener('click', () => {
    banner.remove()
    onPress()
  })
  document.body.append(banner)
}
