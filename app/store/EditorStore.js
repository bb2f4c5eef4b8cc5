export class EditorStore {
  start() {}

  stop() {}
}
