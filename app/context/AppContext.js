import { observer } from 'mobx-react-lite'
import { createContext, useContext } from 'react'

const RootStoreContext = createContext(null)
const TranslatorContext = createContext(null)

/** @returns {import('../store/RootStore').RootStore} */
export function useStores() {
  return useContext(RootStoreContext)
}

/** @returns {import('../services/deviceServices').Services} */
export function useServices() {
  return useStores().services
}

/** Returns `{ language, t }` and the formatters. The caller re-renders when the language changes. */
export function useTranslator() {
  return useContext(TranslatorContext)
}

export const AppContextProvider = observer(function AppContextProvider({ rootStore, children }) {
  return (
    <RootStoreContext value={rootStore}>
      <TranslatorContext value={rootStore.settingsStore.translator}>{children}</TranslatorContext>
    </RootStoreContext>
  )
})
