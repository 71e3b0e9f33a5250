import { ModalBannerContext } from '@components/Sheets/ModalBanner'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BoundaryBanner } from './BoundaryBanner'
import { useBoundaryWarning } from './useBoundaryWarning'
import type { ActiveWarning } from './warningText'

/** Shows the boundary warning above `children`, which get the remaining height, and in each native modal. */
export function BoundaryWarningHost({ children }: { children: ReactNode }): ReactNode {
  const warning = useBoundaryWarning()
  const [hiddenWarning, setHiddenWarning] = useState<ActiveWarning>()
  const banner = warning && warning !== hiddenWarning && (
    <BoundaryBanner warning={warning} onHide={() => setHiddenWarning(warning)} />
  )

  return (
    <View style={styles.container}>
      {banner}
      <View style={styles.container}>
        <ModalBannerContext value={banner}>{children}</ModalBannerContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 }
})
