import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { Alert } from '@chakara/domain/alerts/alert'
import type { RegionId } from '@chakara/domain/regions/regions'
import { getErrorCode } from '@infrastructure/api/apiErrors'
import { createAdvisoryQuery } from '@infrastructure/cache/advisoryQuery'
import { createStoredQuery } from '@infrastructure/cache/responseCache'
import type { UserSession } from '@stores/userSession'
import { z } from 'zod'

import { getAlertStore, selectSubscription } from './alertStore'

const bodySchema = z.object({ alerts: z.array(z.object({ id: z.string() })) })

/** Sends no request when the server already has the current subscription. */
export async function registerSubscription(session: UserSession): Promise<void> {
  const { profile } = session.profileStore.getState()
  if (!profile) throw new Error('registerSubscription must be called after the profile setup')

  const store = getAlertStore(session)
  const { regionIds, isRegistered } = selectSubscription(store.getState(), profile.homeRegion)
  if (isRegistered) return

  // The server can apply a request whose response is lost.
  store.setState({ registeredRegionIds: null })
  await session.api.put('/device-token', { token: store.getState().deviceToken, regions: regionIds })
  store.setState({ registeredRegionIds: regionIds })
}

export async function fetchValidAlerts(session: UserSession): Promise<Alert[]> {
  const store = getAlertStore(session)
  const query = createStoredQuery<{ alerts: Alert[] }>(session, {
    key: 'alerts',
    url: `/alerts?token=${store.getState().deviceToken}`,
    bodySchema,
    getExpiryTime: response => response.receivedAt
  })

  const response = await session.queryClient.query(query).catch(async (error: unknown) => {
    // The server keeps only the newest tokens of a user.
    if (getErrorCode(error) !== 'device_token_not_found') throw error
    store.setState({ registeredRegionIds: null })
    await registerSubscription(session)

    return session.queryClient.query(query)
  })

  return response.body.alerts
}

/** Downloads the region's advisories whatever the age of the stored ones. Resolves to `null` when the request fails. */
export function refreshAdvisories(session: UserSession, regionId: RegionId): Promise<Advisory[] | null> {
  return session.queryClient.query({ ...createAdvisoryQuery(session, regionId), staleTime: 0 }).then(
    response => response.body.advisories,
    () => null
  )
}
