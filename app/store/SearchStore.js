export class SearchStore {
  start() {}

  stop() {}
}
