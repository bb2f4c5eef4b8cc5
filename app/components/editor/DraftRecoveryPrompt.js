export function DraftRecoveryPrompt() {
  return null
}
