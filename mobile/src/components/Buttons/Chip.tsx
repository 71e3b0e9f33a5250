import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { Touchable } from './Touchable'

type ChipProps = { label: string; onPress: () => void; isSelected?: boolean; icon?: LucideIcon }

export function Chip({ label, onPress, isSelected = false, icon }: ChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'surface' : 'text'

  return (
    <Touchable onPress={onPress} aria-selected={isSelected} style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const useStyles = createStyleHook(colors => ({
  chip: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.text, borderColor: colors.text }
}))
