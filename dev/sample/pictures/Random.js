const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271
const SEED_MULTIPLIER = 1_167_917_467

const FULL_TURN = 2 * Math.PI

/** A seeded Lehmer generator, so that an entry always gets the same picture. */
export class Random {
  #state

  constructor(seed) {
    this.#state = ((seed + 1) ** 2 * SEED_MULTIPLIER) % MODULUS
  }

  getNumber(minimum, maximum) {
    this.#state = (this.#state * MULTIPLIER) % MODULUS
    return minimum + (this.#state / MODULUS) * (maximum - minimum)
  }

  getAngle() {
    return this.getNumber(0, FULL_TURN)
  }

  pickItem(items) {
    return items[Math.floor(this.getNumber(0, items.length))]
  }

  /** Returns `count` positions, outermost first, that cover a disc of radius `spread` about evenly. */
  scatterPositions(count, { x = 0, y = 0, spread }) {
    const goldenAngle = Math.PI * (3 - Math.sqrt(5))
    const startAngle = this.getAngle()
    const jitter = (spread / Math.sqrt(count)) * (count > 20 ? 0.9 : 0.25)
    return Array.from({ length: count }, (_, index) => {
      const distance = spread * Math.sqrt(1 - (index + 0.5) / count)
      const direction = startAngle + index * goldenAngle
      return {
        x: x + distance * Math.cos(direction) + this.getNumber(-jitter, jitter),
        y: y + distance * Math.sin(direction) + this.getNumber(-jitter, jitter),
        angle: this.getAngle(),
        scale: this.getNumber(0.82, 1.15),
      }
    })
  }

  /** Returns `count` positions on a circle of radius `spread`, each pointing outwards. */
  getRingPositions(count, { x = 0, y = 0, spread }) {
    const startAngle = this.getAngle()
    return Array.from({ length: count }, (_, index) => {
      const angle = startAngle + (FULL_TURN * (index + this.getNumber(-0.06, 0.06))) / count
      return {
        x: x + spread * Math.cos(angle),
        y: y + spread * Math.sin(angle),
        angle,
        scale: this.getNumber(0.94, 1.06),
      }
    })
  }
}
