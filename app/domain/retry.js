/** A record shows the error state once its push or upload has failed this many times. */
export const ERROR_ATTEMPT_COUNT = 5
