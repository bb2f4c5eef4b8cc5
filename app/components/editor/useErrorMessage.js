import { useTranslator } from '../../context/AppContext'
import { ERROR_LIMITS } from '../../domain/dishInput'

/** Returns the translated messages of those `errorCodes` that are not `null`, one on each line. */
export function useErrorMessage(...errorCodes) {
  const { t } = useTranslator()
  return errorCodes
    .filter(Boolean)
    .map(code => t(`editor.errors.${code}`, code in ERROR_LIMITS ? { count: ERROR_LIMITS[code] } : {}))
    .join('\n')
}
