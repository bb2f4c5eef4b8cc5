import { spawn } from 'node:child_process'
import { once } from 'node:events'

const READY_MESSAGE = 'The local backend is ready'

/** Runs the script of `npm run dev:backend`. Resolves, once the backend is ready, to the function that stops it. */
export async function startDevBackend() {
  const backend = spawn(process.execPath, [require.resolve('../../../dev/backend/start')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(backend, 'exit')
  const terminateBackend = () => backend.kill()
  process.once('exit', terminateBackend)

  let output = ''
  await new Promise((resolve, reject) => {
    backend.stdout.on('data', chunk => {
      output += chunk
      if (output.includes(READY_MESSAGE)) resolve()
    })
    exited.then(() => reject(new Error(`The backend exited before it was ready:\n${output}`)))
  })

  return async () => {
    terminateBackend()
    await exited
  }
}
