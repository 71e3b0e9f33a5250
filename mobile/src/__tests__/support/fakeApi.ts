import { toIsoString } from '@chakara/domain/time/ist'
import axios, { AxiosError } from 'axios'

import { buildForecast, buildProfile } from './fixtures'

/** Throw it from a handler to send an error response. */
export class ErrorResponse {
  constructor(status, code) {
    this.status = status
    this.data = { error: { code, message: code } }
  }
}

export function buildSyncResponse({ mutations }, overrides = {}) {
  return {
    results: mutations.map(({ collection, id, updatedAt }) => ({ collection, id, updatedAt, status: 'applied' })),
    changes: [],
    cursor: 1,
    hasMore: false,
    checkpointId: null,
    isReset: false,
    serverTime: toIsoString(Date.now()),
    ...overrides
  }
}

function createDefaultHandlers(api) {
  return {
    'POST /auth/refresh': () => ({ accessToken: 'refreshed-token' }),
    'GET /profile': () => {
      if (!api.profile) throw new ErrorResponse(404, 'profile_not_found')

      return api.profile
    },
    'PUT /profile': ({ body }) => (api.profile = buildProfile({ ...body, role: api.profile?.role ?? 'fisher' })),
    'GET /advisories': ({ query }) => ({ advisories: api.advisories.filter(({ region }) => region === query.region) }),
    'GET /weather': ({ query }) =>
      buildForecast({ lat: Number(query.lat), lon: Number(query.lon) }, Date.now(), api.getHourOverrides),
    'GET /tide-stations': () => ({ stations: [] }),
    'PUT /device-token': () => null,
    'GET /alerts': () => ({ alerts: api.alerts }),
    'GET /tickets': () => ({ tickets: [] }),
    'POST /diagnostics': () => null,
    'POST /sync': ({ body }) => buildSyncResponse(body)
  }
}

/**
 * Replaces the HTTP adapter of axios. `handlers` maps "METHOD /path" to a function of `{ query, body, headers }` that
 * returns the response body. A route without a handler responds 404. Tests may assign every property of the result.
 */
export function installFakeApi({ profile, advisories = [], alerts = [], getHourOverrides, handlers = {} }) {
  const api = { profile, advisories, alerts, getHourOverrides, isReachable: true, requests: [] }
  api.handlers = { ...createDefaultHandlers(api), ...handlers }
  api.listRequests = route => api.requests.filter(request => request.route === route)

  axios.defaults.adapter = async config => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)

    const url = new URL(axios.getUri(config))
    const route = `${config.method.toUpperCase()} ${url.pathname}`
    const body = config.data && JSON.parse(config.data)
    const request = { route, query: Object.fromEntries(url.searchParams), body, headers: config.headers }
    api.requests.push(request)
    try {
      if (!api.handlers[route]) throw new ErrorResponse(404, 'not_found')

      return { status: 200, data: JSON.stringify(await api.handlers[route](request)), headers: {}, config }
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error
      throw new AxiosError(`Status ${error.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, error)
    }
  }

  return api
}
