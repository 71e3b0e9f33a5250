import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { TONES } from '@constants/colors'
import { SPACING } from '@constants/layout'
import { useAppearance } from '@hooks/useAppearance'
import { useLocationAccess } from '@hooks/useLocationAccess'
import LocateOff from 'lucide-react-native/icons/locate-off'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Satellite from 'lucide-react-native/icons/satellite'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DIAL_SIZE } from './BearingDial'

const APPEARANCES = {
  searching: { icon: Satellite, tone: TONES.primary },
  lost: { icon: LocateOff, tone: TONES.caution },
  denied: { icon: MapPinOff, tone: TONES.neutral }
}

/** Explains why there is no live position, and what to do. */
export function ReceiverStatus({ state }: { state: keyof typeof APPEARANCES }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useAppearance()
  const { requestAccess } = useLocationAccess()
  const { icon, tone } = APPEARANCES[state]

  return (
    <View style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors[tone.background] }]}>
        <Icon icon={icon} color={tone.foreground} size={38} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" aria-live="polite">
          {t(`activeTrip.gps.${state}Title`)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t(`activeTrip.gps.${state}Text`)}
        </AppText>
        {state === 'denied' && (
          <Button variant="link" label={t('activeTrip.gps.turnOn')} onPress={requestAccess} style={styles.button} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
  disc: {
    alignItems: 'center',
    borderRadius: DIAL_SIZE / 2,
    height: DIAL_SIZE,
    justifyContent: 'center',
    width: DIAL_SIZE
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1 }
})
