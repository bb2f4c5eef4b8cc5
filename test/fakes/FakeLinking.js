export class FakeLinking {
  openedUrls = []
  openSettingsCallCount = 0

  async openUrl(url) {
    this.openedUrls.push(url)
  }

  async openSettings() {
    this.openSettingsCallCount += 1
  }
}
