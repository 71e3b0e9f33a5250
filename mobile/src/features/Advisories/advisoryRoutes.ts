import type { Advisory } from '@chakara/domain/advisories/advisory'
import type { Href } from 'expo-router'

export function buildAdvisoryHref({ id, region }: Pick<Advisory, 'id' | 'region'>): Href {
  return { pathname: '/advisories/[id]', params: { id, region } }
}

export function buildTripPlanHref({ id, region }: Advisory): Href {
  return { pathname: '/trip/new', params: { advisoryId: id, region } }
}
