import type { Advisory, AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { groupAdvisoriesByRegion, type RegionGroup } from '@chakara/domain/editing/listing'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'

import { ConsoleRow } from './ConsoleRow'
import { RegionHeading } from './RegionHeading'
import { SelectAllRow } from './SelectAllRow'
import type { Selection } from './useSelection'

type ConsoleListProps = {
  status: AdvisoryStatus
  advisories: Advisory[]
  selection: Selection
  onRefresh: () => Promise<unknown>
}

function isRegionGroup(item: RegionGroup | Advisory): item is RegionGroup {
  return 'advisories' in item
}

export function ConsoleList({ status, advisories, selection, onRefresh }: ConsoleListProps): ReactNode {
  const currentTime = useCurrentTime()
  const refreshControl = useRefreshControl(onRefresh)
  const items = groupAdvisoriesByRegion(advisories).flatMap(group => [group, ...group.advisories])

  return (
    <FlashList
      data={items}
      keyExtractor={item => (isRegionGroup(item) ? item.region : item.id)}
      getItemType={item => (isRegionGroup(item) ? 'heading' : 'advisory')}
      refreshControl={refreshControl}
      ListHeaderComponent={<SelectAllRow advisories={advisories} selection={selection} currentTime={currentTime} />}
      renderItem={({ item }) =>
        isRegionGroup(item) ? (
          <RegionHeading group={item} status={status} selection={selection} currentTime={currentTime} />
        ) : (
          <ConsoleRow advisory={item} selection={selection} currentTime={currentTime} />
        )
      }
    />
  )
}
