import { gunzipSync } from 'node:zlib'

import type { Request, Response } from 'express'

/** Sends JSON that is already compressed. Express derives the `ETag` from the body and answers `If-None-Match`. */
export function sendGzipJson(request: Request, response: Response, gzipBody: Buffer): void {
  response.type('json').vary('Accept-Encoding')
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBody)
  else response.send(gunzipSync(gzipBody))
}
