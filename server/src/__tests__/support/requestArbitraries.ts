import fc from 'fast-check'

const PLACEHOLDER = '<replacement>'
const NESTING_DEPTH = 7000

// prettier-ignore
const EDGE_STRINGS = [
  '', ' ', 'a\0b', '\ud800', 'a\udc00', '🐟', 'a'.repeat(3000), "'; --", '{"a",}', '\\', '__proto__', 'constructor',
  'NaN', 'Infinity', '1e999', '-0', '-90', '180', '9'.repeat(30), '1970-01-01', '2199-12-31', '0000-01-01', '2027-02-30',
  '0000-01-01T00:00:00Z', '1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999-23:59', '2027-01-08T23:59:60Z',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'
]

// These are JSON source text, because JSON.stringify cannot produce all of them.
// prettier-ignore
const EDGE_JSON_VALUES = [
  'null', 'true', '0', '-0', '-1', '0.5', '5e-324', '2147483648', '9007199254740991', '1e308', '1e999', '-1e999',
  '[]', '[null]', '{}', '{"__proto__":{"a":1}}', '{"toString":1}', '{"length":1e9}', '{"length":{"toString":1}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)
]

const stringArbitrary = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }))

const jsonTextArbitrary = fc.oneof(
  { weight: 2, arbitrary: stringArbitrary.map(text => JSON.stringify(text)) },
  { weight: 2, arbitrary: fc.constantFrom(...EDGE_JSON_VALUES) },
  { weight: 1, arbitrary: fc.json() }
)

const urlComponentArbitrary = fc.oneof(
  { weight: 3, arbitrary: stringArbitrary.map(text => encodeURIComponent(text.toWellFormed())) },
  { weight: 1, arbitrary: fc.double().map(encodeURIComponent) },
  { weight: 1, arbitrary: fc.constantFrom('%', '%00', '%ff', '%ED%A0%80', '%2F') }
)

/** Returns one copy of `value` for each of its nodes, in which that node is `PLACEHOLDER`. */
function listTemplates(value) {
  if (value === null || typeof value !== 'object') return [PLACEHOLDER]

  const childTemplates = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map(template => Object.assign(structuredClone(value), { [key]: template }))
  )

  return [PLACEHOLDER, ...childTemplates]
}

/** Generates the JSON of `body` with one node replaced or omitted. */
function createBodyArbitrary(body) {
  return fc
    .tuple(fc.constantFrom(...listTemplates(body)), fc.option(jsonTextArbitrary, { freq: 10 }))
    .map(([template, jsonText]) =>
      jsonText === null
        ? JSON.stringify(template, (_key, value) => (value === PLACEHOLDER ? undefined : value))
        : JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => jsonText)
    )
}

/** Generates the query string of `query` with one parameter replaced, omitted, repeated or nested. */
function createQueryArbitrary(query) {
  const parameterArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(query)),
    suffixes: fc.oneof({ weight: 3, arbitrary: fc.constant(['']) }, fc.constantFrom([], ['', ''], ['[]'], ['[a]'])),
    value: urlComponentArbitrary
  })

  return parameterArbitrary.map(({ name, suffixes, value }) => {
    const { [name]: _validValue, ...otherParameters } = query

    return [new URLSearchParams(otherParameters), ...suffixes.map(suffix => `${name}${suffix}=${value}`)].join('&')
  })
}

export function serializeRequest({ id, query, body }) {
  return { id, query: String(new URLSearchParams(query)), body: JSON.stringify(body) }
}

/** Changes one value only, so that the rest of the request passes validation and the value reaches its own check. */
export function createMutatedRequestArbitrary(request) {
  const changeArbitraries = [
    request.id && { weight: 1, arbitrary: fc.record({ id: urlComponentArbitrary }) },
    request.query && { weight: 2, arbitrary: fc.record({ query: createQueryArbitrary(request.query) }) },
    request.body && { weight: 9, arbitrary: fc.record({ body: createBodyArbitrary(request.body) }) }
  ]

  return fc.oneof(...changeArbitraries.filter(Boolean)).map(change => ({ ...serializeRequest(request), ...change }))
}

const headersArbitrary = fc.record(
  {
    'content-type': fc.constantFrom(
      '',
      ';;',
      'text/plain',
      'multipart/form-data',
      'application/x-www-form-urlencoded',
      'application/json; charset',
      'application/json; charset=latin1',
      'application/json; charset=utf-16',
      'application/json; charset=utf-99'
    ),
    'content-encoding': fc.constantFrom('identity', 'gzip', 'deflate', 'br', 'unknown'),
    'accept-encoding': fc.constantFrom('', 'identity;q=0', '*;q=x'),
    'if-none-match': fc.string(),
    'x-forwarded-for': fc.string()
  },
  { requiredKeys: [] }
)

/** Generates `request` with unexpected headers, and with its body intact, absent, truncated or replaced by bytes. */
export function createMalformedRequestArbitrary(request) {
  const { id, query, body } = serializeRequest(request)
  const bodyArbitrary = body
    ? fc.oneof(fc.constantFrom(body, undefined, body.slice(0, -1)), fc.uint8Array())
    : fc.constant(undefined)

  return fc.record({ headers: headersArbitrary, body: bodyArbitrary }).map(change => ({ id, query, ...change }))
}
