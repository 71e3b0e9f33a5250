import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { ListRow, type ListRowProps } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type SettingsRowProps = Pick<ListRowProps, 'onPress' | 'hasChevron'> & {
  icon: LucideIcon
  label: string
  value?: string
  isDestructive?: boolean
}

/** A value that does not fit beside the label moves to its own line. */
export function SettingsRow({ icon, label, value, isDestructive, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-label={label}
      aria-valuetext={value}
      leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
    >
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="small" color="textMuted">
            {value}
          </AppText>
        )}
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  texts: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})
