export const ROUTES = {
  tabs: 'Tabs',
  journal: 'Journal',
  search: 'Search',
  calendar: 'Calendar',
  settings: 'Settings',
  /** Params: `{ dishId }`. */
  dishDetail: 'DishDetail',
  /** Params: none or `{ cookedOn }` to add, `{ dishId }` to edit, `{ sourceDishId }` to repeat, `{ draftId }` to resume. */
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
