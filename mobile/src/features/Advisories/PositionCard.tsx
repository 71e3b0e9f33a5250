import type { Position } from '@chakara/domain/geo/position'
import { formatLatitude, formatLongitude } from '@chakara/domain/geo/positionFormat'
import { AppText } from '@components/Elements/AppText'
import type { ColorToken } from '@constants/colors'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type PositionCardProps = { label: string; position: Position; color: ColorToken }

export function PositionCard({ label, position, color }: PositionCardProps): ReactNode {
  const styles = useStyles()

  return (
    <View accessible style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View style={styles.coordinates}>
        {[formatLatitude(position.lat), formatLongitude(position.lon)].map(coordinate => (
          <AppText key={coordinate} variant="heading" color={color}>
            {coordinate}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.canvas,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm
  },
  coordinates: { columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' }
}))
