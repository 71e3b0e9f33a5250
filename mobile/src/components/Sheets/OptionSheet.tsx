import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import { type ReactNode, useState } from 'react'
import { Platform } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { ListRow } from '../Layout/ListRow'
import { ModalSheet } from './ModalSheet'

export type SheetOption<Value> = { value: Value; label: string; description?: string; icon?: LucideIcon }

type OptionSheetProps<Value> = {
  title: string
  options: readonly SheetOption<Value>[]
  /** Omit it for a menu of actions. */
  selectedValue?: Value
  /** Called after `onClose`. */
  onSelect: (value: Value) => void
  onClose: () => void
}

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactNode {
  const { title, options, selectedValue, onSelect, onClose } = props
  const [pendingValue, setPendingValue] = useState<Value>()

  function reportSelection(value: Value): void {
    onClose()
    onSelect(value)
  }

  // iOS cannot present a modal while another one is being dismissed, and `onSelect` may open one.
  const selectOption = Platform.OS === 'ios' ? setPendingValue : reportSelection

  return (
    <ModalSheet
      title={title}
      visible={pendingValue === undefined}
      onDismiss={() => pendingValue !== undefined && reportSelection(pendingValue)}
      onClose={onClose}
    >
      {options.map(({ value, label, description, icon }) => (
        <ListRow
          key={value}
          onPress={() => selectOption(value)}
          aria-selected={value === selectedValue}
          hasChevron={false}
          leading={icon && <Icon icon={icon} color="textMuted" />}
          trailing={value === selectedValue && <Icon icon={Check} color="primary" />}
        >
          <AppText isBold={value === selectedValue}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="small" color="textMuted">
              {description}
            </AppText>
          )}
        </ListRow>
      ))}
    </ModalSheet>
  )
}
