import type { AlertDetails } from '@chakara/domain/alerts/alert'
import { type RegionId, REGIONS } from '@chakara/domain/regions/regions'

/** Returns the English text of an alert. */
export function buildAlertText(region: RegionId, { kind, advisoryIds }: AlertDetails): { title: string; body: string } {
  const regionName = REGIONS[region].name

  switch (kind) {
    case 'pfz':
      return {
        title: advisoryIds.length === 1 ? 'New fishing zone' : 'New fishing zones',
        body: `Open the map for ${regionName}.`
      }
    case 'high_bloom':
      return { title: 'High algal bloom', body: `See the affected area in ${regionName}.` }
    case 'warning':
      return { title: 'Official warning', body: `Read the warning for ${regionName} before you go to sea.` }
  }
}
