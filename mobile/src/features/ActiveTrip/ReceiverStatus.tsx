import { Button } from '@components/Buttons/Button'
import { ExplanationItem } from '@components/Layout/ExplanationItem'
import { SPACING } from '@constants/layout'
import { useLocationAccess } from '@hooks/useLocationAccess'
import LocateOff from 'lucide-react-native/icons/locate-off'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Satellite from 'lucide-react-native/icons/satellite'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const APPEARANCES = {
  searching: { icon: Satellite, tone: 'primary' },
  lost: { icon: LocateOff, tone: 'caution' },
  denied: { icon: MapPinOff, tone: 'neutral' }
} as const

/** Explains why there is no live position, and what to do. */
export function ReceiverStatus({ state }: { state: keyof typeof APPEARANCES }): ReactNode {
  const { t } = useTranslation()
  const { requestAccess } = useLocationAccess()

  return (
    <View aria-live="polite" style={styles.status}>
      <ExplanationItem
        {...APPEARANCES[state]}
        title={t(`activeTrip.gps.${state}Title`)}
        text={t(`activeTrip.gps.${state}Text`)}
      />
      {state === 'denied' && <Button variant="secondary" label={t('activeTrip.gps.turnOn')} onPress={requestAccess} />}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm }
})
