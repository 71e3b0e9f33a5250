import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BoundaryBanner } from './BoundaryBanner'
import { useBoundaryWarning } from './useBoundaryWarning'
import type { ActiveWarning } from './warningText'

/** Holds the state that changes with each reading, so that the host's `children` do not render again. */
function BoundaryMonitor(): ReactNode {
  const warning = useBoundaryWarning()
  const [hiddenWarning, setHiddenWarning] = useState<ActiveWarning>()
  if (!warning || warning === hiddenWarning) return null

  return <BoundaryBanner warning={warning} onHide={() => setHiddenWarning(warning)} />
}

/** Shows the boundary warning above `children`, which get the remaining height. */
export function BoundaryWarningHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <BoundaryMonitor />
      <View style={styles.container}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 }
})
