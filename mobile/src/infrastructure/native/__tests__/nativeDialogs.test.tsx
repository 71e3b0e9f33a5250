import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, renderHook } from '@testing-library/react-native'
import { Alert, Appearance, Platform } from 'react-native'

import { requestNativeConfirmation } from '../nativeConfirmation'
import { NativeDateTimePicker } from '../NativeDateTimePicker'
import { useNativeColorScheme } from '../useNativeColorScheme'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() }
}))

describe('requestNativeConfirmation', () => {
  function openDialog() {
    const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {})
    const result = requestNativeConfirmation({
      title: 'Delete?',
      message: '',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel'
    })
    const [, , buttons, options] = showAlert.mock.lastCall

    return { result, buttons, options }
  }

  it.each([
    ['Delete', true],
    ['Cancel', false]
  ])('resolves a press of %s to %s', async (label, expected) => {
    const { result, buttons } = openDialog()

    buttons.find(({ text }) => text === label).onPress()

    expect(await result).toBe(expected)
  })

  it('resolves to false when the back button closes the dialog', async () => {
    const { result, options } = openDialog()

    options.onDismiss()

    expect(await result).toBe(false)
  })
})

describe('useNativeColorScheme', () => {
  it.each([
    ['night', 'dark'],
    ['day', 'light'],
    ['system', 'unspecified']
  ])('applies the theme %s as %s', (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {})

    renderHook(() => useNativeColorScheme(theme))

    expect(setColorScheme).toHaveBeenLastCalledWith(expected)
  })
})

describe('NativeDateTimePicker', () => {
  const isAndroid = Platform.OS === 'android'
  const getPickerProps = () => (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0]

  function renderPicker() {
    const callbacks = { onChange: jest.fn(), onClose: jest.fn() }
    render(<NativeDateTimePicker value={Date.parse('2027-01-08T04:00:00Z')} {...callbacks} />)

    return callbacks
  }

  it("displays IST whatever the phone's time zone", () => {
    renderPicker()

    expect(getPickerProps().timeZoneName).toBe('Asia/Kolkata')
  })

  it('reports the date and the time as one change', () => {
    const { onChange } = renderPicker()

    if (isAndroid) getPickerProps().onValueChange({}, new Date('2027-01-09T04:00:00Z'))
    getPickerProps().onValueChange({}, new Date('2027-01-09T06:30:00Z'))

    expect(onChange.mock.calls).toEqual([[Date.parse('2027-01-09T06:30:00Z')]])
  })

  if (isAndroid) {
    it.each(['onDismiss', 'onError'])('closes without a change after %s', callbackName => {
      const { onChange, onClose } = renderPicker()

      getPickerProps()[callbackName]()

      expect(onClose).toHaveBeenCalled()
      expect(onChange).not.toHaveBeenCalled()
    })
  }
})
