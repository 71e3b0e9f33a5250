import { findOptionLabel } from '@components/Form/Select'
import { OptionSheet, type SheetOption } from '@components/Sheets/OptionSheet'
import type { LucideIcon } from 'lucide-react-native'
import { type ReactNode, useState } from 'react'

import { SettingsRow } from './SettingsRow'

type OptionRowProps<Value> = {
  icon: LucideIcon
  label: string
  options: readonly SheetOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows the current option and opens a sheet with all of them. */
export function OptionRow<Value extends string>(props: OptionRowProps<Value>): ReactNode {
  const { icon, label, options, value, onChange } = props
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <SettingsRow icon={icon} label={label} value={findOptionLabel(options, value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
