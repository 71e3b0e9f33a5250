import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal, StyleSheet } from 'react-native'

import { describeOnPlatform } from '@testSupport/platforms'
import { renderComponent } from '@testSupport/renderComponent'
import { selectOption } from '@testSupport/userActions'

import { SelectButton } from '../Form/SelectButton'

const OPTIONS = [
  { value: 'gillnet', label: 'Gillnet' },
  { value: 'trawl', label: 'Trawl' }
]

/** The value stays "gillnet". Returns `onChange`. */
function renderSelect() {
  const onChange = jest.fn()
  renderComponent(<SelectButton label="Gear" options={OPTIONS} value="gillnet" onChange={onChange} />)

  return onChange
}

function selectNativeIndex(position) {
  fireEvent(screen.getByLabelText('Gear'), 'select', { nativeEvent: { position } })
}

function calculateOpacity(element) {
  if (!element) return 1
  const ownOpacity = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style)?.opacity : undefined

  return (ownOpacity ?? 1) * calculateOpacity(element.parent)
}

describe('Select', () => {
  it('renders no string outside Text, which is an error on a phone', () => {
    renderSelect()

    const parents = screen.UNSAFE_root.findAll(({ children }) => children.some(child => typeof child === 'string'))

    expect(parents.map(parent => parent.type)).toEqual(['Text'])
  })

  it('reports the chosen value once', async () => {
    const onChange = renderSelect()
    await selectOption('Gear', 'Trawl')

    expect(onChange.mock.calls).toEqual([['trawl']])
  })
})

describeOnPlatform('android', 'the Android picker', () => {
  it('is not fully transparent, which would hide it from TalkBack', () => {
    renderSelect()

    expect(calculateOpacity(screen.getByLabelText('Gear'))).toBeGreaterThan(0)
  })

  it('dims its label while it is touched', () => {
    renderSelect()
    fireEvent(screen.getByLabelText('Gear'), 'touchStart')

    expect(calculateOpacity(screen.getByText('Gillnet'))).toBe(0.65)
  })

  it('keeps the current value after a choice that the app refuses', () => {
    renderSelect()
    selectNativeIndex(1)

    expect(screen.getByText('Gillnet')).toBeVisible()
    expect(screen.getByLabelText('Gear')).toHaveProp('selected', 0)
  })

  it('ignores the loss of the native selection', () => {
    const onChange = renderSelect()
    selectNativeIndex(-1)

    expect(onChange).not.toHaveBeenCalled()
  })
})

describeOnPlatform('ios', 'the iOS option sheet', () => {
  it('states the current value to VoiceOver', () => {
    renderSelect()

    expect(screen.getByLabelText('Gear')).toHaveAccessibilityValue({ text: 'Gillnet' })
  })

  it('reports the choice only after it is dismissed', async () => {
    const onChange = renderSelect()
    const automaticDismissal = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation(() => {})
    await selectOption('Gear', 'Trawl')
    automaticDismissal.mockRestore()
    expect(onChange).not.toHaveBeenCalled()

    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss())
    expect(onChange).toHaveBeenCalledWith('trawl')
  })
})
