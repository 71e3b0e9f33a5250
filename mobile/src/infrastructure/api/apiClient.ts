import { SECOND_MS } from '@chakara/domain/time/durations'
import axios, { type AxiosInstance, CanceledError } from 'axios'

import { getErrorCode, getErrorStatus } from './apiErrors'

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS

export function createApiClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS })
}

type AuthenticationOptions = {
  getAccessToken: () => string
  isSessionClosed: () => boolean
  onUnauthenticated: (errorCode: string | undefined) => void
}

/** Once the session is closed every response rejects, so a late response can neither be stored nor end a new session. */
export function createAuthenticatedApiClient(apiUrl: string, options: AuthenticationOptions): AxiosInstance {
  const api = createApiClient(apiUrl)

  api.interceptors.request.use(request => {
    request.headers.setAuthorization(`Bearer ${options.getAccessToken()}`)

    return request
  })

  api.interceptors.response.use(
    response => {
      if (options.isSessionClosed()) throw new CanceledError('The session closed before the response arrived')

      return response
    },
    (error: unknown) => {
      if (getErrorStatus(error) === 401 && !options.isSessionClosed()) options.onUnauthenticated(getErrorCode(error))
      throw error
    }
  )

  return api
}
