import type { Forecast } from '@chakara/domain/weather/forecast'
import { createStyleHook } from '@hooks/useAppearance'
import { useRefreshControl } from '@hooks/useRefreshControl'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import type { ReactElement, ReactNode, Ref } from 'react'
import { useWindowDimensions, View } from 'react-native'

/** Below this window height, in units of the font scale, a fixed header would leave too little room for the rows. */
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 720

export type PeriodListProps = {
  forecast: Forecast
  currentTime: number
  refresh: () => Promise<unknown>
  /** The header above the rows. */
  children: ReactNode
}

type ForecastListProps<Item> = Pick<PeriodListProps, 'refresh' | 'children'> & {
  ref: Ref<FlashListRef<Item>>
  items: Item[]
  renderItem: (item: Item, index: number) => ReactElement
  stickyIndices?: number[]
  footer?: ReactElement
}

export function ForecastList<Item extends { type: string; key: string }>(props: ForecastListProps<Item>): ReactNode {
  const { ref, items, renderItem, stickyIndices, footer, refresh, children } = props
  const styles = useStyles()
  const refreshControl = useRefreshControl(refresh)
  const { height, fontScale } = useWindowDimensions()
  const isHeaderFixed = height / fontScale >= MIN_FIXED_HEADER_WINDOW_HEIGHT
  const header = <View style={styles.header}>{children}</View>

  return (
    <>
      {isHeaderFixed && header}
      <View style={styles.list}>
        <FlashList
          // FlashList misplaces its sticky heading when a header is added to a mounted list.
          key={String(isHeaderFixed)}
          ref={ref}
          data={items}
          renderItem={({ item, index }) => renderItem(item, index)}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          stickyHeaderIndices={stickyIndices}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={isHeaderFixed ? null : header}
          ListFooterComponent={footer}
          refreshControl={refreshControl}
        />
      </View>
    </>
  )
}

const useStyles = createStyleHook(colors => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  // A sticky heading slides out at the top, and must not cover the header.
  list: { flex: 1, overflow: 'hidden' }
}))
