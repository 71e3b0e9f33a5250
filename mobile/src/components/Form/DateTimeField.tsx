import { toEpochMs, toIsoString } from '@chakara/domain/time/ist'
import { useAppearance } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useTimeFormat } from '@hooks/useTimeFormat'
import Calendar from 'lucide-react-native/icons/calendar'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform } from 'react-native'

import { Button } from '../Buttons/Button'
import { Touchable } from '../Buttons/Touchable'
import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'
import { ModalSheet } from '../Sheets/ModalSheet'
import { Field, type FieldProps } from './Field'
import { useInputStyles } from './useInputStyles'

/** The width of the box at which "Tomorrow, 04:40" fits on one line. */
const MIN_RELATIVE_TEXT_WIDTH_DP = 172

type DateTimeFieldProps = FieldProps & {
  label: string
  /** An ISO 8601 time, displayed and edited in IST. */
  value: string
  onChange: (value: string) => void
  /** Draws the error border for an error that an enclosing `Field` shows. */
  isInvalid?: boolean
}

export function DateTimeField({ value, onChange, isInvalid, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const { label, error } = fieldProps
  const inputStyles = useInputStyles()
  const { t } = useTranslation()
  const { DateTimePicker } = useAppServices()
  const { fontScale } = useAppearance()
  const { formatDateTime, formatRelativeDateTime } = useTimeFormat()
  const currentTime = useCurrentTime()
  const [width, setWidth] = useState(Infinity)
  const [isOpen, setIsOpen] = useState(false)
  const isWide = width >= MIN_RELATIVE_TEXT_WIDTH_DP * fontScale
  const closePicker = (): void => setIsOpen(false)

  function openPicker(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  const picker = (
    <DateTimePicker value={toEpochMs(value)} onChange={time => onChange(toIsoString(time))} onClose={closePicker} />
  )
  // Android's picker is a dialog of its own.
  const isDialog = Platform.OS === 'android'

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${formatDateTime(value)}`}
        onPress={openPicker}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[inputStyles.box, (isInvalid || error !== undefined) && inputStyles.invalid]}
      >
        <AppText style={inputStyles.value}>
          {isWide ? formatRelativeDateTime(value, currentTime) : formatDateTime(value)}
        </AppText>
        <Icon icon={Calendar} size={20} />
      </Touchable>
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <ModalSheet
          title={label}
          onClose={closePicker}
          action={<Button label={t('common.done')} onPress={closePicker} />}
        >
          {picker}
        </ModalSheet>
      )}
    </Field>
  )
}
