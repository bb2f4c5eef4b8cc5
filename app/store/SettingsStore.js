import { action, computed, makeObservable, observable, runInAction } from 'mobx'

import { createTranslator, LANGUAGES } from '../i18n/createTranslator'

const LANGUAGE_KEY = 'language'
const FALLBACK_LANGUAGE = 'en'

export class SettingsStore {
  /** One of `LANGUAGES`, or `system`. */
  languageSetting = 'system'
  systemLocales = []
  #unsubscribe = null

  constructor({ settingsStorage, localization, appLifecycle }) {
    this.settingsStorage = settingsStorage
    this.localization = localization
    this.appLifecycle = appLifecycle
    makeObservable(this, {
      languageSetting: observable,
      systemLocales: observable.ref,
      language: computed,
      regionCode: computed,
      translator: computed({ keepAlive: true }),
      readSystemLocales: action,
      setLanguageSetting: action,
    })
    this.readSystemLocales()
  }

  get language() {
    const preferredCodes = [this.languageSetting, ...this.systemLocales.map(locale => locale.languageCode)]
    return preferredCodes.find(code => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE
  }

  /** The region of the system locale that has the interface's language, or `null`. */
  get regionCode() {
    return this.systemLocales.find(locale => locale.languageCode === this.language)?.regionCode ?? null
  }

  get translator() {
    return createTranslator(this.language, this.regionCode)
  }

  async loadSettings() {
    const storedSetting = await this.settingsStorage.getItem(LANGUAGE_KEY)
    runInAction(() => {
      this.languageSetting = storedSetting ?? 'system'
    })
  }

  start() {
    // Android changes the system language without restarting the app.
    this.#unsubscribe = this.appLifecycle.subscribe(() => this.readSystemLocales())
  }

  stop() {
    this.#unsubscribe?.()
  }

  readSystemLocales() {
    this.systemLocales = this.localization.getLocales()
  }

  setLanguageSetting(languageSetting) {
    this.languageSetting = languageSetting
    return this.settingsStorage.setItem(LANGUAGE_KEY, languageSetting)
  }
}
