import { isReadingLost, READING_CHECK_INTERVAL_MS } from '@chakara/domain/navigation/readingAge'
import { SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useKeepAwake } from 'expo-keep-awake'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LiveWarning } from './LiveWarning'
import { LostWarning } from './LostWarning'
import type { ActiveWarning } from './warningText'

export function BoundaryBanner({ warning, onHide }: { warning: ActiveWarning; onHide: () => void }): ReactNode {
  const { colors, isNight } = useAppearance()
  const insets = useSafeAreaInsets()
  const currentTime = useCurrentTime(READING_CHECK_INTERVAL_MS)
  const isDenied = useLocationAccess().access === 'denied'
  // A screen timeout would stop the receiver between the caution and the alarm.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  const isCaution = warning.level === 'caution'
  const color = isCaution ? 'brand' : 'onPrimary'
  const backgroundColor = isCaution ? colors.cautionFill : colors.danger
  // Every screen pads its top by the inset. The negative margin moves that padding under the banner.
  const insetStyle = { marginBottom: -insets.top, paddingTop: insets.top + SPACING.sm }

  return (
    <View style={[styles.banner, insetStyle, { backgroundColor }]}>
      <StatusBar style={isCaution || isNight ? 'dark' : 'light'} />
      {isDenied || isReadingLost(warning, currentTime) ? (
        <LostWarning warning={warning} color={color} isDenied={isDenied} currentTime={currentTime} onHide={onHide} />
      ) : (
        <LiveWarning warning={warning} color={color} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, zIndex: 1 }
})
