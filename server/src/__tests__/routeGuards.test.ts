import { describe, expect, it } from 'vitest'

import { ALL_ROUTES } from './support/routeList'
import { setUpTestDatabase, startTestServer } from './support/testServer'

const database = setUpTestDatabase()

// A new route is tested as an editor route until it is added to one of these two lists.
const publicRoutes = ['GET /health', 'POST /auth/request-code', 'POST /auth/verify']
const fisherRoutes = [
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /profile',
  'PUT /profile',
  'GET /weather',
  'GET /tide-stations',
  'GET /tides',
  'POST /sync',
  ...['vessels', 'trips', 'catches'].flatMap(name => [
    `GET /${name}`,
    `GET /${name}/:id`,
    `PUT /${name}/:id`,
    `DELETE /${name}/:id`
  ]),
  'PUT /device-token',
  'GET /alerts',
  'GET /tickets',
  'POST /tickets',
  'POST /diagnostics'
]

const authenticatedRoutes = ALL_ROUTES.filter(route => !publicRoutes.includes(route))
// This includes GET /advisories, which is an editor route when it has no `region` parameter.
const editorRoutes = authenticatedRoutes.filter(route => !fisherRoutes.includes(route))
const bodilessRoutes = ['POST /auth/refresh', 'POST /auth/sign-out']
const routesWithBody = ALL_ROUTES.filter(route => /^(POST|PUT) /.test(route) && !bodilessRoutes.includes(route))

function buildRequest(api, route) {
  const [method, path] = route.split(' ')

  return api[method.toLowerCase()](path.replace(':id', '00000000-0000-4000-8000-000000000001'))
}

async function createApiClient(role) {
  return (await (await startTestServer(database)).signInTestUser({ role })).api
}

describe('route list', () => {
  it('contains every public route and fisher route', () => {
    expect(ALL_ROUTES).toEqual(expect.arrayContaining([...publicRoutes, ...fisherRoutes]))
  })
})

describe('request without a token', () => {
  it.each(authenticatedRoutes)('gets 401 from %s', async route => {
    const { api } = await startTestServer(database)

    const response = await buildRequest(api, route).expect(401)

    expect(response.body.error.code).toBe('unauthenticated')
  })
})

describe('request of a fisher', () => {
  it.each(editorRoutes)('gets 403 from %s', async route => {
    const response = await buildRequest(await createApiClient('fisher'), route).expect(403)

    expect(response.body.error).toEqual({ code: 'forbidden', message: 'Not allowed' })
  })

  it('gets 404 for an unknown route', async () => {
    const response = await buildRequest(await createApiClient('fisher'), 'GET /export').expect(404)

    expect(response.body.error.code).toBe('not_found')
  })
})

describe.each(routesWithBody)('body of %s', route => {
  it.each([
    ['above 512 KiB', JSON.stringify({ text: 'a'.repeat(512 * 1024) }), 413, 'body_too_large'],
    ['malformed JSON', '{"text":', 400, 'invalid_request'],
    ['absent', undefined, 400, 'invalid_request']
  ])('is rejected when it is %s', async (_description, body, expectedStatus, expectedCode) => {
    const response = await buildRequest(await createApiClient('editor'), route)
      .type('json')
      .send(body)

    expect([response.status, response.body.error.code]).toEqual([expectedStatus, expectedCode])
  })
})

describe('JSON body with another content type', () => {
  it('is rejected with the name of the required header', async () => {
    const { api } = await startTestServer(database)

    const response = await api.post('/auth/request-code').type('form').send('{"email":"fisher@example.com"}')

    expect(response.body.error.message).toBe('Request must have a body with Content-Type: application/json')
  })
})

describe('default body limit', () => {
  it('is 16 KiB', async () => {
    const { api } = await startTestServer(database)

    const response = await api.post('/auth/request-code').send({ email: 'a'.repeat(16 * 1024) })

    expect(response.body.error.message).toBe('Request body exceeds 16384 bytes')
  })
})
