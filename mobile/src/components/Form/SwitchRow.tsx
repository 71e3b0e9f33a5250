import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { ListRow, type ListRowProps } from '../Layout/ListRow'

type SwitchRowProps = Pick<ListRowProps, 'leading' | 'variant'> & {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the switch, because the system switch alone is too small a target for wet hands. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  leading,
  variant = 'row'
}: SwitchRowProps): ReactNode {
  const styles = useStyles()

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      hasChevron={false}
      variant={variant}
      leading={leading}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    >
      <AppText isBold={variant !== 'row'}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="small" color="textMuted">
          {description}
        </AppText>
      )}
    </ListRow>
  )
}

const useStyles = createStyleHook(colors => ({
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.surface, borderRadius: SPACING.md, height: 22, width: 22 },
  track: { backgroundColor: colors.switchTrack, borderRadius: SPACING.lg, padding: 3, width: 48 }
}))
