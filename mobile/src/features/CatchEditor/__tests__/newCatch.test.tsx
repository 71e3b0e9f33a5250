import { buildCatch } from '@chakara/domain/records/__tests__/builders'
import { fireEvent, screen } from '@testing-library/react-native'
import { TEST_USER_ID } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pickDateTime, pressControl, typeText } from '@testSupport/userActions'
import { TextInput } from 'react-native'

import { listCatches, saveSeerFish } from './catchActions'

async function searchForSpecies(query) {
  await pressControl('Other')
  await typeText('Search, or type any name', query)
}

describe('catch weight', () => {
  it.each(['12,5', ' 12.5 ', '१२.५'])('saves "%s" as 12.5 kg', async weightText => {
    const app = await renderApp('/catch/new')

    await saveSeerFish(weightText)

    expect(listCatches(app)).toMatchObject([{ species: 'Seer fish', weightKg: 12.5 }])
  })

  it.each([
    ['1,250', 'Enter the number without a comma.'],
    ['0', 'Enter a weight above 0 kg, up to 5000 kg.'],
    ['5000.1', 'Enter a weight above 0 kg, up to 5000 kg.'],
    ['', 'Enter a weight above 0 kg, up to 5000 kg.']
  ])('refuses "%s"', async (weightText, expectedError) => {
    const app = await renderApp('/catch/new')

    await saveSeerFish(weightText)

    expect(screen.getByText(expectedError)).toBeVisible()
    expect(listCatches(app)).toEqual([])
  })

  it('receives the focus when a species is selected', async () => {
    await renderApp('/catch/new')
    TextInput.prototype.focus.mockClear()

    await pressControl('Seer fish')

    expect(TextInput.prototype.focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(['Weight'])
  })
})

describe('catch species', () => {
  it('is required', async () => {
    await renderApp('/catch/new')

    await pressControl('Save catch')

    expect(screen.getByText('Choose a fish.')).toBeVisible()
  })

  it('offers a recent species as a chip', async () => {
    await renderApp('/catch/new', { records: { catches: [buildCatch({ species: 'Karimeen' })] } })

    expect(screen.getByRole('button', { name: 'Karimeen' })).toBeVisible()
  })

  it('selects a search result', async () => {
    await renderApp('/catch/new')
    await searchForSpecies('POMFRET')

    await pressControl('Silver pomfret')

    expect(screen.getByRole('button', { name: 'Silver pomfret' })).toBeSelected()
  })

  it('accepts free text', async () => {
    await renderApp('/catch/new')
    await searchForSpecies(' Karimeen ')

    await pressControl('Use “Karimeen”')

    expect(screen.getByRole('button', { name: 'Karimeen' })).toBeSelected()
  })

  it('stores the English name of a species that was found by its local name', async () => {
    const app = await renderApp('/catch/new')
    app.services.i18n.addResourceBundle('en', 'translation', { species: { crab: 'ഞണ്ട്' } })
    await searchForSpecies('ഞണ്ട്')
    await pressControl('ഞണ്ട് (Crab)')
    await typeText('Weight', '4')

    await pressControl('Save catch')

    expect(listCatches(app)).toMatchObject([{ species: 'Crab' }])
  })

  it('shows only the English name when the local name is empty', async () => {
    const app = await renderApp('/catch/new')
    app.services.i18n.addResourceBundle('en', 'translation', { species: { cobia: '' } })

    await searchForSpecies('cobia')

    expect(screen.getByRole('button', { name: 'Cobia' })).toBeVisible()
  })
})

describe('saving a new catch', () => {
  it('stores the count and the notes', async () => {
    const app = await renderApp('/catch/new')
    await typeText('Count', '3')
    await typeText('Notes', 'Second haul')

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ count: 3, notes: 'Second haul' }])
  })

  it('refuses a fractional count', async () => {
    await renderApp('/catch/new')
    await typeText('Count', '2.5')

    await saveSeerFish()

    expect(screen.getByText('Enter a whole number from 1 to 1000000.')).toBeVisible()
  })

  it('refuses a time tomorrow', async () => {
    await renderApp('/catch/new')
    await pickDateTime('Time', '2027-01-09T04:00:00Z')

    await saveSeerFish()

    expect(screen.getByText('Choose a time that has already passed.')).toBeVisible()
  })

  it('creates one catch for a double press', async () => {
    const app = await renderApp('/records')
    await pressControl('Log catch')
    await pressControl('Seer fish')
    await typeText('Weight', '12.5')

    fireEvent.press(screen.getByRole('button', { name: 'Save catch' }))
    await pressControl('Save catch')

    expect(listCatches(app)).toHaveLength(1)
    expect(screen).toHavePathname('/records')
  })

  it('does not wait for the server', async () => {
    await renderApp('/records', { handlers: { 'POST /sync': () => new Promise(() => {}) } })
    await pressControl('Log catch')

    await saveSeerFish()

    expect(screen.getByRole('button', { name: /^Seer fish/ })).toHaveTextContent(/Saved on phone/)
  })

  it('keeps the form when the storage is full', async () => {
    const app = await renderApp('/catch/new')
    jest.spyOn(app.services.openStorage(`records-${TEST_USER_ID}`), 'set').mockImplementation(() => {
      throw new Error('ENOSPC')
    })

    await saveSeerFish('12.5')

    expect(screen.getByText(/^Could not save on this phone/)).toBeVisible()
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.5')
  })

  it('asks before discarding a changed form', async () => {
    const app = await renderApp('/records')
    app.services.requestConfirmation.mockResolvedValue(false)
    await pressControl('Log catch')
    await typeText('Weight', '12.5')

    await pressControl('Back')

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.5')
  })
})
