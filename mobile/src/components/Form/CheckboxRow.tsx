import { CORNER_RADIUS } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '../Elements/Icon'
import { ListRow, type ListRowProps } from '../Layout/ListRow'

type CheckboxRowProps = Pick<ListRowProps, 'children' | 'trailing' | 'variant'> & {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  const styles = useStyles()

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      hasChevron={false}
      leading={
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
        </View>
      }
    />
  )
}

const useStyles = createStyleHook(colors => ({
  box: {
    alignItems: 'center',
    borderColor: colors.textMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary }
}))
