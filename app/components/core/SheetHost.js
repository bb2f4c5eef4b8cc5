import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const SheetStackContext = createContext(null)

/** Marks the calling component as an open sheet while it is mounted. Returns whether a later sheet covers it. */
export function useSheetRegistration() {
  const { sheetIds, setSheetIds } = useContext(SheetStackContext)
  const sheetId = useId()
  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId])
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId))
  }, [setSheetIds, sheetId])
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) }
}

/** Shows the open sheets above its children, and meanwhile hides the children from screen readers. */
export function SheetHost({ children }) {
  const [sheetIds, setSheetIds] = useState([])
  const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds])
  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
