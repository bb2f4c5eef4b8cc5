import { action, computed, makeObservable, observable, runInAction } from 'mobx'

import { createTranslator, LANGUAGES } from '../i18n/createTranslator'

const LANGUAGE_KEY = 'language'
const FALLBACK_LANGUAGE = 'en'

export class SettingsStore {
  /** One of `LANGUAGES`, or `system`. */
  languageSetting = 'system'
  systemLanguage = FALLBACK_LANGUAGE

  constructor({ settingsStorage, localization, appLifecycle }) {
    this.settingsStorage = settingsStorage
    this.localization = localization
    this.appLifecycle = appLifecycle
    makeObservable(this, {
      languageSetting: observable,
      systemLanguage: observable,
      language: computed,
      translator: computed({ keepAlive: true }),
      readSystemLanguage: action,
      setLanguageSetting: action,
    })
    this.readSystemLanguage()
  }

  get language() {
    return LANGUAGES.includes(this.languageSetting) ? this.languageSetting : this.systemLanguage
  }

  get translator() {
    return createTranslator(this.language)
  }

  async loadSettings() {
    const storedSetting = await this.settingsStorage.getItem(LANGUAGE_KEY)
    runInAction(() => {
      this.languageSetting = storedSetting ?? 'system'
    })
  }

  start() {
    // Android changes the system language without restarting the app.
    this.unsubscribe = this.appLifecycle.subscribe(() => this.readSystemLanguage())
  }

  stop() {
    this.unsubscribe?.()
  }

  readSystemLanguage() {
    const languageCodes = this.localization.getLanguageCodes()
    this.systemLanguage = languageCodes.find(code => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE
  }

  setLanguageSetting(languageSetting) {
    this.languageSetting = languageSetting
    return this.settingsStorage.setItem(LANGUAGE_KEY, languageSetting)
  }
}
