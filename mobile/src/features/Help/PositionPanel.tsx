import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { ReceiverStatus } from '@features/ActiveTrip/ReceiverStatus'
import { useLastKnownText } from '@features/ActiveTrip/useLastKnownText'
import { WeakSignalNotice } from '@features/ActiveTrip/WeakSignalNotice'
import { createStyleHook } from '@hooks/useAppearance'
import { useLivePosition } from '@hooks/useLivePosition'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export function PositionPanel(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const livePosition = useLivePosition()
  const lastKnownText = useLastKnownText(livePosition)
  const { state, reading } = livePosition

  return (
    <>
      {reading && (
        <View accessible style={[styles.position, state === 'lost' && styles.lostPosition]}>
          <AppText isBold color={state === 'lost' ? 'caution' : 'primary'} style={styles.label}>
            {lastKnownText ?? t('help.position')}
          </AppText>
          {/* At this size a longitude fills a 320 dp screen. */}
          <AppText variant="figure" allowFontScaling={false}>
            {formatLatitude(reading.lat)}
          </AppText>
          <AppText variant="figure" allowFontScaling={false}>
            {formatLongitude(reading.lon)}
          </AppText>
        </View>
      )}
      {state === 'live' ? (
        <WeakSignalNotice accuracyM={reading.accuracyM} />
      ) : (
        <View style={styles.status}>
          <ReceiverStatus state={state} />
        </View>
      )}
    </>
  )
}

const useStyles = createStyleHook(colors => ({
  label: { marginBottom: SPACING.xs },
  lostPosition: { backgroundColor: colors.cautionTint },
  position: { backgroundColor: colors.primaryTint, padding: SPACING.lg },
  status: { padding: SPACING.lg }
}))
