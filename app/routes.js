export const ROUTES = {
  tabs: 'Tabs',
  journal: 'Journal',
  search: 'Search',
  calendar: 'Calendar',
  settings: 'Settings',
  /** Params: `{ dishId }`. */
  dishDetail: 'DishDetail',
  /** Params: none for a new dish, or one of `{ dishId }` to edit, `{ sourceDishId }` to repeat, and `{ cookedOn }`. */
  dishEditor: 'DishEditor',
  /** Params: `{ dishId, mediaId }`. */
  mediaViewer: 'MediaViewer',
  tags: 'Tags',
  reminders: 'Reminders',
  account: 'Account',
  signIn: 'SignIn',
  backup: 'Backup',
  privacy: 'Privacy',
}
