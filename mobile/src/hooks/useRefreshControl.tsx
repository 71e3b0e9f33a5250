import { type ReactElement, useState } from 'react'
import type { RefreshControlProps } from 'react-native'

import { useAppearance } from './useAppearance'
import { useAppServices } from './useAppServices'

/** Returns the element for the `refreshControl` prop of a scroll view or list. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { RefreshControl } = useAppServices()
  const { colors } = useAppearance()
  const [isRefreshing, setIsRefreshing] = useState(false)

  function startRefresh(): void {
    setIsRefreshing(true)
    void refresh().finally(() => setIsRefreshing(false))
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[colors.primary]}
      tintColor={colors.brandAccent}
      progressBackgroundColor={colors.surface}
    />
  )
}
