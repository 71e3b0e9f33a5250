import { fireEvent, screen, within } from '@testing-library/react-native'
import { ScrollView, View } from 'react-native'

import { renderApp } from '@testSupport/renderApp'
import { renderComponent } from '@testSupport/renderComponent'
import { flushUpdates, selectOption, typeText } from '@testSupport/userActions'

import { Button } from '../Buttons/Button'
import { FormLayout } from '../Form/FormLayout'
import { TextField } from '../Form/TextField'
import { ModalSheet } from '../Sheets/ModalSheet'

function TestForm({ submitCount = 0, error }) {
  return (
    <FormLayout submitCount={submitCount} footer={<Button label="Save" />}>
      <TextField label="Name" />
      <TextField label="Length" error={error} />
      <TextField label="Crew" error={error} />
    </FormLayout>
  )
}

// The library's mocks are a plain View and ScrollView, so these tests check what the library is given.
describe('FormLayout', () => {
  beforeEach(() => ScrollView.prototype.scrollTo.mockClear())

  it('moves its footer with the keyboard, which covers the bottom inset', () => {
    renderComponent(<TestForm />)
    const stickyView = screen.UNSAFE_root.find(({ props }) => props.offset?.opened === 34)

    expect(within(stickyView).getByText('Save')).toBeVisible()
  })

  it('keeps the focused field 32 dp above a footer of 77 dp', () => {
    renderComponent(<TestForm />)
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 77 } } })

    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBe(109)
  })

  it('passes a tap to a control while the keyboard is open', () => {
    renderComponent(<TestForm />)

    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled')
  })

  it('scrolls to 16 dp above the topmost error after a submission', async () => {
    const tops = [400, 300]
    View.prototype.measureLayout.mockImplementation((_container, onMeasured) => onMeasured(0, tops.shift()))
    renderComponent(<TestForm />)
    screen.rerender(<TestForm submitCount={1} error="Enter a number." />)
    await flushUpdates()

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 284 }]])
  })

  it('does not scroll when an error appears during typing', async () => {
    renderComponent(<TestForm submitCount={1} />)
    screen.rerender(<TestForm submitCount={1} error="Enter a number." />)
    await flushUpdates()

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled()
  })
})

describe('above the keyboard', () => {
  it('a sheet keeps its action, without the bottom inset', () => {
    renderComponent(<ModalSheet title="Point 1" action={<Button label="Done" />} />)
    const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding', keyboardVerticalOffset: -34 })

    expect(within(avoidingView).getByText('Done')).toBeVisible()
  })

  it('a modal screen keeps its fields', async () => {
    await renderApp('/settings/profile')
    await selectOption('Landing centre', 'Another place: choose on the map')

    expect(within(screen.UNSAFE_getByProps({ behavior: 'padding' })).getByLabelText('Latitude')).toBeVisible()
  })

  it('the sign-in screen keeps room for its button below the field', async () => {
    await renderApp('/', { isSignedIn: false })

    expect(within(screen.UNSAFE_getByProps({ bottomOffset: 104 })).getByText('Send code')).toBeVisible()
  })
})

describe('the return key', () => {
  it('requests the sign-in code', async () => {
    await renderApp('/', { isSignedIn: false, handlers: { 'POST /auth/request-code': () => null } })
    await typeText('E-mail address', 'anto@example.com')
    fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing')
    await flushUpdates()

    expect(screen.getByText('Enter your code')).toBeVisible()
  })
})
