import { MIN_TOUCH_SIZE } from '@constants/layout'
import { Picker } from '@react-native-picker/picker'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { PRESSED_OPACITY, Touchable } from '../Buttons/Touchable'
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
  const [isPressed, setIsPressed] = useState(false)
  const endPress = (): void => setIsPressed(false)

  return (
    <View
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={endPress}
      onTouchCancel={endPress}
      style={[styles.trigger, style, isPressed && styles.pressed]}
      collapsable={false}
    >
      {children}
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          // The library reports null when the native picker loses its selection.
          onValueChange={newValue => newValue !== null && onChange(newValue)}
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
export function SheetSelect<Value extends string>(props: SelectProps<Value> & TriggerProps): ReactNode {
  const { label, options, value, onChange, children, style } = props
  const [isOpen, setIsOpen] = useState(false)

  function openSheet(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={findOptionLabel(options, value)} onPress={openSheet} style={style}>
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
  // TalkBack skips a view whose opacity is 0.
  overlay: { inset: 0, opacity: 0.01, overflow: 'hidden', position: 'absolute' },
  picker: { height: '100%', width: '100%' },
  pressed: { opacity: PRESSED_OPACITY },
  trigger: { minHeight: MIN_TOUCH_SIZE }
})
