import { createContext, useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const SetSheetCountContext = createContext(null)

/** Marks the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext)
  useEffect(() => {
    setSheetCount(count => count + 1)
    return () => setSheetCount(count => count - 1)
  }, [setSheetCount])
}

/** Hides its children from screen readers while a sheet covers them. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0)
  return (
    <SetSheetCountContext value={setSheetCount}>
      <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.content}>
        {children}
      </View>
    </SetSheetCountContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
