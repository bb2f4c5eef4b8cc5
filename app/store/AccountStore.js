export class AccountStore {
  start() {}

  stop() {}
}
