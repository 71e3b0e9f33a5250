import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

import type { DateTimePickerProps } from '../DeviceDependencies'

const IST_ZONE_NAME = 'Asia/Kolkata'

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
function AndroidDateTimeDialogs({ value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: IST_ZONE_NAME, is24Hour: true, onDismiss: onClose, onError: onClose }

    function openTimeDialog(_event: unknown, date: Date): void {
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: date,
        onValueChange(_timeEvent, dateAndTime) {
          onChange(dateAndTime.getTime())
          onClose()
        }
      })
    }

    DateTimePickerAndroid.open({ ...options, mode: 'date', value: new Date(value), onValueChange: openTimeDialog })
  })

  useEffect(() => openDialogs(), [])

  return null
}

function IosDateTimeSpinner({ value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      timeZoneName={IST_ZONE_NAME}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  )
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDateTimeDialogs : IosDateTimeSpinner
