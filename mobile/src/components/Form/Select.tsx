import { MIN_TOUCH_SIZE } from '@constants/layout'
import { Picker } from '@react-native-picker/picker'
import { type ReactNode, useState } from 'react'
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { Touchable } from '../Buttons/Touchable'
import { OptionSheet } from '../Sheets/OptionSheet'

export type SelectOption<Value> = { value: Value; label: string }

export type SelectProps<Value> = {
  /** The title of the list, and the label for screen readers. */
  label: string
  options: readonly SelectOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

type TriggerProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

/** The system picker cannot use the app's fonts, so it lies transparent over `children` and receives the press. */
function DialogSelect<Value extends string>(props: SelectProps<Value> & TriggerProps): ReactNode {
  const { label, options, value, onChange, children, style } = props

  return (
    <View style={[styles.trigger, style]}>
      {children}
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={newValue => onChange(newValue)}
          style={styles.picker}
        >
          {options.map(option => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </View>
  )
}

/** On iOS the system picker is an inline wheel that reports every value it passes, so a sheet lists the options. */
function SheetSelect<Value extends string>(props: SelectProps<Value> & TriggerProps): ReactNode {
  const { label, options, value, onChange, children, style } = props
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={findOptionLabel(options, value)}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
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

export function findOptionLabel<Value>(options: readonly SelectOption<Value>[], value: Value): string | undefined {
  return options.find(option => option.value === value)?.label
}

/** Makes `children`, which show the current value, open the list of options. */
export const Select = Platform.OS === 'ios' ? SheetSelect : DialogSelect

const styles = StyleSheet.create({
  overlay: { inset: 0, opacity: 0, overflow: 'hidden', position: 'absolute' },
  picker: { height: '100%', width: '100%' },
  trigger: { minHeight: MIN_TOUCH_SIZE }
})
