import { AppText } from '@components/Elements/AppText'
import type { ColorToken } from '@constants/colors'
import { useSpokenFormat } from '@features/Speech/useSpokenFormat'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { WarningMessage } from './WarningMessage'
import { type ActiveWarning, formatInstruction, formatWarningTitle } from './warningText'

const LEVEL_ICONS = { caution: TriangleAlert, alarm: OctagonAlert, beyond: Undo2 }

export function LiveWarning({ warning, color }: { warning: ActiveWarning; color: ColorToken }): ReactNode {
  const { t } = useTranslation()
  const spokenFormat = useSpokenFormat()
  const distance = useMeasurementFormat().formatDistance(warning.boundary.distanceKm)

  return (
    <WarningMessage
      icon={LEVEL_ICONS[warning.level]}
      color={color}
      title={formatWarningTitle(t, warning)}
      detail={formatInstruction(t, spokenFormat, warning)}
      isUrgent={warning.level !== 'caution'}
    >
      <View accessible aria-label={t('boundary.spokenDistance', { distance: distance.text })} style={styles.distance}>
        <AppText variant="title" color={color} allowFontScaling={false}>
          {distance.value}
        </AppText>
        <AppText variant="small" color={color} allowFontScaling={false} style={styles.unit}>
          {distance.unit}
        </AppText>
      </View>
    </WarningMessage>
  )
}

const styles = StyleSheet.create({
  distance: { alignItems: 'center' },
  unit: { marginTop: -6 }
})
