import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { extname, join, posix } from 'node:path'

import { HOST } from './chromium'

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.wasm': 'application/wasm',
}

export interface Site {
  url: string
  close: () => void
}

/** Serves an exported web build, on a free port unless one is given. Nothing is cached, so every start is a cold one. */
export async function serveBuild({ folder = 'dist', port = 0, beforeWorker = '' } = {}): Promise<Site> {
  const server = createServer(async (request, response) => {
    try {
      const path = posix.normalize(decodeURIComponent(new URL(request.url ?? '/', `http://${HOST}`).pathname))
      const file = join(folder, path === '/' ? 'index.html' : path)
      const stored = await readFile(file)
      const body = /worker-\w+\.js$/.test(file) ? beforeWorker + stored : stored
      const type = TYPES[extname(file)] ?? 'application/octet-stream'
      response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(body)
    } catch {
      response.writeHead(request.url === '/favicon.ico' ? 204 : 404).end()
    }
  })
  await once(server.listen(port, HOST), 'listening')
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  }
}
