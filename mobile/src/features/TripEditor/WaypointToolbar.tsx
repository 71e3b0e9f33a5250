import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

/** An action without a handler is disabled. */
type WaypointToolbarProps = Record<'onEdit' | 'onMoveUp' | 'onMoveDown' | 'onRemove', (() => void) | undefined>

export function WaypointToolbar({ onEdit, onMoveUp, onMoveDown, onRemove }: WaypointToolbarProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const actions = [
    { label: t('trips.point.edit'), icon: Pencil, color: 'text', onPress: onEdit },
    { label: t('trips.point.moveUp'), icon: ArrowUp, color: 'text', onPress: onMoveUp },
    { label: t('trips.point.moveDown'), icon: ArrowDown, color: 'text', onPress: onMoveDown },
    { label: t('trips.point.remove'), icon: Trash, color: 'danger', onPress: onRemove }
  ] as const

  return (
    <View style={styles.toolbar}>
      {actions.map(({ label, icon, color, onPress }) => (
        <Touchable key={label} onPress={onPress} disabled={!onPress} style={styles.action}>
          <Icon icon={icon} color={color} size={20} />
          <AppText variant="caption" color={color} align="center" isBold maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  action: { alignItems: 'center', flexGrow: 1, gap: 2, maxWidth: '100%', minWidth: '25%', padding: SPACING.sm },
  toolbar: {
    backgroundColor: colors.inputFill,
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    flexWrap: 'wrap'
  }
}))
