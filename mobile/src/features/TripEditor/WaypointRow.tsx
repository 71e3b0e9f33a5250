import { isInsideChartArea } from '@chakara/domain/geo/bounds'
import type { Position } from '@chakara/domain/geo/position'
import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import type { RouteLeg } from '@chakara/domain/trips/route'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

type WaypointRowProps = {
  number: number
  name: string
  position: Position
  /** The leg that ends here. The first waypoint has none. */
  leg: RouteLeg | undefined
  isExpanded: boolean
  onPress: (() => void) | undefined
}

export function WaypointRow({ number, name, position, leg, isExpanded, onPress }: WaypointRowProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { formatDirection, formatDistance } = useMeasurementFormat()

  return (
    <ListRow
      onPress={onPress}
      aria-expanded={onPress && isExpanded}
      hasChevron={false}
      leading={
        <View style={styles.marker}>
          <AppText variant="small" color="onPrimary" isBold allowFontScaling={false}>
            {number}
          </AppText>
        </View>
      }
      trailing={onPress && <Icon icon={isExpanded ? ChevronUp : EllipsisVertical} color="textMuted" size={20} />}
    >
      <View style={styles.line}>
        <AppText isBold style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color={leg ? 'text' : 'textMuted'} isBold={leg !== undefined} style={styles.legValue}>
          {leg ? formatDistance(leg.distanceKm).text : t('trips.route.start')}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.position}>
          {[formatLatitude(position.lat), formatLongitude(position.lon)].map(angle => (
            <AppText key={angle} variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              {angle}
            </AppText>
          ))}
        </View>
        {leg && leg.distanceKm > 0 && (
          <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.4} style={styles.legValue}>
            {formatDirection(leg.bearingDeg).text}
          </AppText>
        )}
      </View>
      {!isInsideChartArea(position) && (
        <AppText variant="caption" color="caution">
          {t('form.position.outsideChart')}
        </AppText>
      )}
    </ListRow>
  )
}

const useStyles = createStyleHook(colors => ({
  legValue: { marginLeft: 'auto' },
  line: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  marker: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: 13,
    height: 26,
    justifyContent: 'center',
    width: 26
  },
  name: { maxWidth: '100%' },
  position: { columnGap: 6, flexBasis: '50%', flexDirection: 'row', flexGrow: 1, flexWrap: 'wrap' }
}))
