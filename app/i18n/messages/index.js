import account from './account'
import backup from './backup'
import calendar from './calendar'
import common from './common'
import detail from './detail'
import dish from './dish'
import editor from './editor'
import journal from './journal'
import media from './media'
import privacy from './privacy'
import reminders from './reminders'
import search from './search'
import settings from './settings'
import sync from './sync'
import tags from './tags'

const NAMESPACES = {
  account,
  backup,
  calendar,
  common,
  detail,
  dish,
  editor,
  journal,
  media,
  privacy,
  reminders,
  search,
  settings,
  sync,
  tags,
}

function collectMessages(language) {
  return Object.fromEntries(Object.entries(NAMESPACES).map(([name, messages]) => [name, messages[language]]))
}

export const MESSAGES = { en: collectMessages('en'), ja: collectMessages('ja') }
