import { useEffect, useMemo } from 'react'
import { View } from 'react-native'

import { FakeEventSource } from './FakeEventSource'

/** Like the native player, it throws when it is used after its release. */
class FakeVideoPlayer {
  playing = false
  isReleased = false
  events = { statusChange: new FakeEventSource() }

  constructor(uri) {
    this.uri = uri
  }

  play() {
    this.#setPlaying(true)
  }

  pause() {
    this.#setPlaying(false)
  }

  release() {
    this.isReleased = true
  }

  addListener(eventName, listener) {
    return { remove: this.events[eventName].subscribe(listener) }
  }

  #setPlaying(playing) {
    if (this.isReleased) throw new Error(`Cannot use a released VideoPlayer: uri ${this.uri}`)
    this.playing = playing
  }
}

export function useVideoPlayer(uri) {
  const player = useMemo(() => new FakeVideoPlayer(uri), [uri])
  useEffect(() => () => player.release(), [player])
  return player
}

/** A test reads the player from this element's `player` prop. */
export const VideoView = View
