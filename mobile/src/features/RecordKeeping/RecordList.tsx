import { FLOATING_BUTTON_CLEARANCE } from '@components/Buttons/FloatingButton'
import { EmptyState } from '@components/States/EmptyState'
import { createStyleHook } from '@hooks/useAppearance'
import { useSyncEngineValue } from '@hooks/useRecords'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { useSession } from '@hooks/useSession'
import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { DownloadNotice } from './DownloadNotice'
import { DownloadState } from './DownloadState'

type RecordListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent'
> & {
  items: readonly Item[]
  emptyState: { icon: LucideIcon; title: string; message: string }
}

/** A list of synced records below a `FloatingButton`, with its downloading and empty states and pull to refresh. */
export function RecordList<Item>({ items, emptyState, ...listProps }: RecordListProps<Item>): ReactNode {
  const styles = useStyles()
  const refreshControl = useRefreshControl(useSession().syncEngine.requestSync)
  const isDownloadComplete = useSyncEngineValue(syncEngine => syncEngine.isDownloadComplete())

  if (items.length === 0) {
    return (
      <View style={styles.empty}>
        {isDownloadComplete ? <EmptyState {...emptyState} refreshControl={refreshControl} /> : <DownloadState />}
      </View>
    )
  }

  return (
    <View style={styles.list}>
      <DownloadNotice />
      <FlashList
        {...listProps}
        data={items}
        refreshControl={refreshControl}
        // By default the list keeps its first row in position, which scrolls a new record out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  empty: { flex: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  list: { backgroundColor: colors.canvas, flex: 1 }
}))
