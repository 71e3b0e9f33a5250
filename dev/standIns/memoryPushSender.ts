import type { AlertDetails } from '@chakara/domain/alerts/alert'
import type { RegionId } from '@chakara/domain/regions/regions'
import type { PushSender } from '@chakara/server/alerts/PushSender'

type SentPush = { regions: RegionId[]; title: string; body: string; details?: AlertDetails }

export type MemoryPushSender = PushSender & { sentPushes: SentPush[]; regionsByToken: Map<string, RegionId[]> }

export function createMemoryPushSender(): MemoryPushSender {
  const sentPushes: SentPush[] = []
  const regionsByToken = new Map<string, RegionId[]>()

  return {
    sentPushes,
    regionsByToken,
    async register(token, regions) {
      regionsByToken.set(token, regions)
    },
    async send(regions, title, body, details) {
      sentPushes.push({ regions, title, body, details })
    }
  }
}
