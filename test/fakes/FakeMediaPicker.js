export class FakeMediaPicker {
  async getPendingAssets() {
    return []
  }
}
