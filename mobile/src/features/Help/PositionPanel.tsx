import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { TEXT_VARIANTS } from '@constants/typography'
import { ReceiverStatus } from '@features/ActiveTrip/ReceiverStatus'
import { useLastKnownText } from '@features/ActiveTrip/useLastKnownText'
import { WeakSignalNotice } from '@features/ActiveTrip/WeakSignalNotice'
import { createStyleHook } from '@hooks/useAppearance'
import { useLivePosition } from '@hooks/useLivePosition'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

/** In the widest of the typefaces. */
const LONGITUDE_WIDTH_EM = 7.4

export function PositionPanel(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const livePosition = useLivePosition()
  const lastKnownText = useLastKnownText(livePosition)
  const { state, reading } = livePosition
  const lineWidth = useWindowDimensions().width - 2 * SPACING.lg
  const fontSize = Math.min(TEXT_VARIANTS.figure.fontSize, lineWidth / LONGITUDE_WIDTH_EM)

  return (
    <>
      {reading && (
        <View accessible style={[styles.position, state === 'lost' && styles.lostPosition]}>
          <AppText isBold color={state === 'lost' ? 'caution' : 'primary'} style={styles.label}>
            {lastKnownText ?? t('help.position')}
          </AppText>
          {[formatLatitude(reading.lat), formatLongitude(reading.lon)].map(angle => (
            <AppText key={angle} variant="figure" allowFontScaling={false} style={{ fontSize }}>
              {angle}
            </AppText>
          ))}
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
