import type { RequestHandler } from 'express'
import helmet from 'helmet'

/**
 * The API sends only JSON, so it omits the headers that apply to HTML documents. Helmet's defaults add 500 bytes more
 * to each response, which is 80 ms at 50 kbit/s.
 */
export function createSecurityHeaderMiddleware(): RequestHandler[] {
  return [
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'" }
    }),
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    helmet.xPoweredBy()
  ]
}
