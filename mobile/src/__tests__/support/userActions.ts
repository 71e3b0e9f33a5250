import { MINUTE_MS } from '@chakara/domain/time/durations'
import { Picker } from '@react-native-picker/picker'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native'

const FLUSH_ROUND_COUNT = 6

/** Runs pending promises and zero-delay timers. A response can cause a render that sends another request. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(0))
}

/** Moves the clock forward and runs the timers of the last minute. */
export async function advanceTime(durationMs) {
  const timerDurationMs = Math.min(durationMs, MINUTE_MS)
  jest.setSystemTime(Date.now() + durationMs - timerDurationMs)
  await act(() => jest.advanceTimersByTimeAsync(timerDurationMs))
  await flushUpdates()
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushUpdates()
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushUpdates()
}

export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByLabelText(label))
    fireEvent.press(within(screen.UNSAFE_getAllByType(Modal).at(-1)).getByRole('button', { name: optionLabel }))
  } else {
    const { props } = screen.UNSAFE_getAllByType(Picker).findLast(picker => picker.props.accessibilityLabel === label)
    act(() => void props.onValueChange(props.children.find(item => item.props.label === optionLabel).props.value))
  }
  await flushUpdates()
}

export async function pickDateTime(label, isoTime) {
  await pressControl(new RegExp(`^${label}: `))
  act(() => void screen.getByTestId('date-time-picker').props.onChange(Date.parse(isoTime)))
  act(() => void screen.getByTestId('date-time-picker').props.onClose())
  await flushUpdates()
}

export async function pullToRefresh() {
  fireEvent(screen.getByTestId('refresh-control'), 'refresh')
  await flushUpdates()
}

/** Gives the topmost chart a size, and returns the props of its renderer. */
export function getChartProps() {
  const layout = { width: 390, height: 500 }
  act(() => void screen.getAllByLabelText('Sea chart').at(-1).props.onLayout({ nativeEvent: { layout } }))

  return screen.getAllByTestId('chart-renderer').at(-1).props
}

export function getChartFeatures(overlayId) {
  return getChartProps().overlays.find(overlay => overlay.id === overlayId).data.features
}

export async function pressChart(position) {
  const { onPress } = getChartProps()
  act(() => void onPress(position))
  await flushUpdates()
}

/** `state` is "active" or "background". */
export async function setAppState(state) {
  AppState.currentState = state
  act(() => DeviceEventEmitter.emit('appState:change', state))
  await flushUpdates()
}

/** Android only. */
export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await flushUpdates()
}
