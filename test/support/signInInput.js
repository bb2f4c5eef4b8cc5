import { randomUUID } from 'node:crypto'

export function generateEmail() {
  return `${randomUUID()}@example.com`
}

export function toFullWidth(text) {
  return text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
}
