import { toIstCalendar } from '@chakara/domain/time/ist'
import type { DateTimePickerProps } from '@infrastructure/DeviceDependencies'
import type { ReactNode } from 'react'

export function BrowserDateTimePicker({ value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={toIstCalendar(value).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => target.value && onChange(Date.parse(`${target.value}+05:30`))}
      style={{ fontSize: 18, margin: 16, padding: 12 }}
    />
  )
}
