import { fireEvent, screen } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { AccessibilityInfo } from 'react-native'

import { renderComponent } from '@testSupport/renderComponent'

import { DateTimeField } from '../Form/DateTimeField'
import { TextField } from '../Form/TextField'
import { FailureNotice } from '../States/FailureNotice'

describe('TextField', () => {
  it("hides the system's Copy and Share menu by default", () => {
    renderComponent(<TextField label="Notes" />)

    expect(screen.getByLabelText('Notes')).toHaveProp('contextMenuHidden', true)
  })
})

describe('DateTimeField', () => {
  it.each([
    [175, 1, 'Today, 04:40'],
    [140, 1, '8 Jan, 04:40'],
    [175, 2, '8 Jan, 04:40']
  ])('at %d dp and a font scale of %d reads "%s"', (width, fontScale, expectedText) => {
    renderComponent(<DateTimeField label="Leave" value="2027-01-08T04:40:00+05:30" />, { fontScale })
    fireEvent(screen.getByLabelText('Leave: 8 Jan, 04:40'), 'layout', { nativeEvent: { layout: { width } } })

    expect(screen.getByText(expectedText)).toBeVisible()
  })
})

describe('a screen reader', () => {
  it("says a field's error", () => {
    renderComponent(<TextField label="Weight" error="Enter a weight above 0 kg." />)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a weight above 0 kg.')
  })

  it('says that a request failed', () => {
    renderComponent(<FailureNotice error={new AxiosError('Network Error')} />)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Could not reach/)
    )
  })
})
