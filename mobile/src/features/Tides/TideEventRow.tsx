import type { TideEvent } from '@chakara/domain/tides/tide'
import { formatIstTime } from '@chakara/domain/time/ist'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export function TideEventRow({ event, isPast }: { event: TideEvent; isPast: boolean }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const kindText = t(`tides.kind.${event.kind}`)
  const timeText = formatIstTime(event.time)
  const heightText = useMeasurementFormat().formatMetres(event.heightM, 2).text
  const color = isPast ? 'textMuted' : 'text'

  return (
    <View accessible aria-label={`${kindText}, ${timeText}, ${heightText}`} style={styles.row}>
      <Icon
        icon={event.kind === 'high' ? ArrowUpToLine : ArrowDownToLine}
        color={isPast ? color : 'primary'}
        size={20}
      />
      <AppText color={color} style={styles.kind}>
        {kindText}
      </AppText>
      <View style={styles.values}>
        <AppText color={color} isBold>
          {timeText}
        </AppText>
        <AppText color={color} align="right" style={styles.height}>
          {heightText}
        </AppText>
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  height: { minWidth: 58 },
  kind: { flexGrow: 1, maxWidth: '85%' },
  row: {
    alignItems: 'center',
    borderColor: colors.border,
    borderTopWidth: 1,
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  values: { flexDirection: 'row', gap: SPACING.md, marginLeft: 'auto' }
}))
