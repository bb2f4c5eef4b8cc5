import { useEffect, useReducer, useState } from 'react'

import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { EditorForm } from '../components/editor/EditorForm'
import { EditorHeader } from '../components/editor/EditorHeader'
import { useStores, useTranslator } from '../context/AppContext'

/** Opens one session for the life of the screen. A later change of `params` must not replace what was entered. */
function useEditorSession(params) {
  const { editorStore } = useStores()
  const [initialParams] = useState(params)
  const [attemptCount, retry] = useReducer(count => count + 1, 0)
  const [result, setResult] = useState({ status: 'loading' })

  useEffect(() => {
    const pendingResult = editorStore.openSession(initialParams).then(
      session => ({ status: session ? 'ready' : 'deleted', session }),
      () => ({ status: 'failed' }),
    )
    pendingResult.then(setResult)
    return () => {
      pendingResult.then(({ session }) => session?.close())
    }
  }, [editorStore, initialParams, attemptCount])

  return { ...result, retry }
}

export function DishEditorScreen({ route }) {
  const { t } = useTranslator()
  const { status, session, retry } = useEditorSession(route.params)
  if (status === 'ready') return <EditorForm session={session} />
  return (
    <>
      <EditorHeader isNewDish={!route.params?.dishId} />
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <LoadFailedState onRetry={retry} />}
      {status === 'deleted' && (
        <EmptyState
          icon='book-remove-outline'
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
        />
      )}
    </>
  )
}
