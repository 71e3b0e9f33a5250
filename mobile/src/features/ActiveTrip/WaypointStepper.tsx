import type { Waypoint } from '@chakara/domain/records/trip'
import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { useProfile } from '@hooks/useProfile'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type WaypointStepperProps = {
  waypoints: readonly Waypoint[]
  nextWaypointIndex: number
  onSelect: (waypointIndex: number) => void
}

export function WaypointStepper({ waypoints, nextWaypointIndex, onSelect }: WaypointStepperProps): ReactNode {
  const { t } = useTranslation()
  const { landingCentre } = useProfile()
  const waypoint = waypoints[nextWaypointIndex]

  function formatDestination(): string {
    if (!waypoint) return t('activeTrip.routeFinished', { name: landingCentre.name })

    const number = nextWaypointIndex + 1

    return waypoint.label
      ? t('activeTrip.toNamedPoint', { number, name: waypoint.label })
      : t('activeTrip.toPoint', { number })
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        color={nextWaypointIndex === 0 ? 'switchTrack' : 'primary'}
        label={t('activeTrip.previousPoint')}
        isDisabled={nextWaypointIndex === 0}
        onPress={() => onSelect(nextWaypointIndex - 1)}
      />
      <AppText isBold align="center" aria-live="polite" maxFontSizeMultiplier={1.5} style={styles.destination}>
        {formatDestination()}
      </AppText>
      <IconButton
        icon={ChevronRight}
        color={waypoint ? 'primary' : 'switchTrack'}
        label={t('activeTrip.nextPoint')}
        isDisabled={!waypoint}
        onPress={() => onSelect(nextWaypointIndex + 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  destination: { flex: 1, paddingVertical: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: SPACING.xs }
})
