import { once } from 'node:events'
import net from 'node:net'

import { registerCleanup } from '../../support/cleanup'
import { EMULATOR_PORTS, HOST } from '../settings'

/** A TCP proxy between one client and the emulators. Pass its `emulatorPorts` to `createCloud`. */
export class BackendProxy {
  emulatorPorts = {}
  receivedByteCount = 0
  #mode = 'forwarding'
  #sockets = new Set()

  static async start() {
    const proxy = new BackendProxy()
    for (const [name, targetPort] of Object.entries(EMULATOR_PORTS)) {
      const server = net.createServer(socket => proxy.#acceptConnection(socket, targetPort))
      await once(server.listen(0, HOST), 'listening')
      proxy.emulatorPorts[name] = server.address().port
      registerCleanup(() => server.close())
    }
    registerCleanup(() => proxy.setMode('down'))
    return proxy
  }

  /** `mode` is `forwarding`, `down`, which resets each connection, or `unresponsive`, which drops each request. */
  setMode(mode) {
    this.#mode = mode
    if (mode === 'down') for (const socket of this.#sockets) socket.destroy()
  }

  #acceptConnection(clientSocket, targetPort) {
    const serverSocket = net.connect(targetPort, HOST)
    const sockets = [clientSocket, serverSocket]
    const closeSockets = () => sockets.forEach(socket => socket.destroy())
    for (const socket of sockets) this.#sockets.add(socket.on('error', closeSockets))

    serverSocket.pipe(clientSocket)
    clientSocket.on('close', closeSockets)
    clientSocket.on('data', chunk => {
      this.receivedByteCount += chunk.length
      if (this.#mode === 'forwarding') serverSocket.write(chunk)
      if (this.#mode === 'down') closeSockets()
    })
  }
}
