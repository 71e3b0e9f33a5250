import { QueryClient, type UseQueryOptions } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'
import { z } from 'zod'

import type { KeyValueStorage } from '../storage/KeyValueStorage'
import { createStoredValue } from '../storage/storedValue'

/** One user's access to read-only server data. */
export type ResponseCache = { api: AxiosInstance; cacheStorage: KeyValueStorage; queryClient: QueryClient }

/** `receivedAt` is the epoch time at which the server last sent or confirmed `body`. */
export type StoredResponse<Body> = { body: Body; etag: string | null; receivedAt: number }

const storedResponseSchema = z.object({ body: z.unknown(), etag: z.string().nullable(), receivedAt: z.number() })

export type StoredQuery<Body> = UseQueryOptions<StoredResponse<Body>> & {
  initialData: () => StoredResponse<Body> | undefined
}

export function createQueryClient(): QueryClient {
  // The connectivity state is unreliable at the edge of coverage, so requests never wait for it.
  const defaults = { networkMode: 'always', retry: false, gcTime: Infinity } as const

  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } })
}

type StoredQueryOptions<Body> = {
  /** The query key and the storage key. */
  key: string
  /** A function is called for each request, for a URL that depends on the date. */
  url: string | (() => string)
  /** Checks the outer structure of the body, both from the network and from storage. */
  bodySchema: z.ZodType
  /** Returns the epoch time before which `response` is not requested again. */
  getExpiryTime: (response: StoredResponse<Body>) => number
  onStored?: (body: Body) => void
}

/** Returns options for a query that starts from storage, revalidates with its ETag, and stores each response. */
export function createStoredQuery<Body>(cache: ResponseCache, options: StoredQueryOptions<Body>): StoredQuery<Body> {
  const { key, url, bodySchema, getExpiryTime, onStored } = options
  const storedResponse = createStoredValue(cache.cacheStorage, key, storedResponseSchema)

  function readResponse(): StoredResponse<Body> | undefined {
    const response = storedResponse.read()

    return bodySchema.safeParse(response?.body).success ? (response as StoredResponse<Body>) : undefined
  }

  async function fetchResponse(): Promise<StoredResponse<Body>> {
    const previous = cache.queryClient.getQueryData<StoredResponse<Body>>([key])
    const { status, data, headers } = await cache.api.get<Body>(typeof url === 'string' ? url : url(), {
      headers: { 'If-None-Match': previous?.etag },
      validateStatus: responseStatus => responseStatus === 200 || responseStatus === 304
    })
    const content = status === 304 && previous ? previous : { body: data, etag: headers.etag ?? null }
    bodySchema.parse(content.body)

    const response = { ...content, receivedAt: Date.now() }
    storedResponse.write(response)
    onStored?.(response.body)

    return response
  }

  return {
    queryKey: [key],
    queryFn: fetchResponse,
    initialData: readResponse,
    staleTime: ({ state: { data, dataUpdatedAt } }) =>
      // A receivedAt in the future means that the clock was set back, so the age of the response is unknown.
      data && data.receivedAt <= Date.now() ? Math.max(0, getExpiryTime(data) - dataUpdatedAt) : 0
  }
}

/** Returns the response in memory or in storage, without a request. */
export function readStoredResponse<Body>(
  { queryClient }: ResponseCache,
  query: StoredQuery<Body>
): StoredResponse<Body> | undefined {
  return queryClient.getQueryCache().build(queryClient, query).state.data
}
