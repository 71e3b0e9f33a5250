import { buildCatch, buildId, buildTrip } from '@chakara/domain/records/__tests__/builders'
import { act, screen } from '@testing-library/react-native'
import { MUNAMBAM } from '@testSupport/fixtures'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, typeText } from '@testSupport/userActions'

import { listCatches } from './catchActions'

const CATCH_ID = buildId(1)

/** A GPS reading and an active trip exist, and neither may affect the stored catch. */
async function openStoredCatch(overrides) {
  const records = { catches: [buildCatch({ id: CATCH_ID, ...overrides })], trips: [buildTrip({ status: 'active' })] }
  const app = await renderApp('/records', { position: MUNAMBAM, records })
  await pressControl(/^Seer fish/)

  return app
}

async function saveWeight(weightText) {
  await typeText('Weight', weightText)
  await pressControl('Save catch')
}

describe('editing a catch', () => {
  it('updates the list', async () => {
    await openStoredCatch()

    await saveWeight('14')

    expect(screen.getByRole('button', { name: /^Seer fish/ })).toHaveTextContent(/14 kg/)
  })

  it.each([
    ['its position', { lat: 10.1234567, lon: 75.7654321 }],
    ['an absent position', { lat: null, lon: null, caughtAt: '2027-01-08T03:59:00.000Z' }],
    ['its time', { caughtAt: '2027-01-08T01:02:03.456Z' }],
    ['a future time from another clock', { caughtAt: '2027-01-09T01:00:00.000Z' }],
    ['an absent trip', { tripId: null }],
    ['the id of a trip that is not on this phone', { tripId: buildId(9) }]
  ])('keeps %s', async (_description, fields) => {
    const app = await openStoredCatch(fields)

    await saveWeight('14')

    expect(listCatches(app)).toMatchObject([{ ...fields, weightKg: 14 }])
  })

  it('can be saved after a concurrent deletion', async () => {
    const app = await openStoredCatch()
    act(() => app.getSession().syncEngine.deleteRecord('catches', CATCH_ID))

    await saveWeight('14')

    expect(listCatches(app)).toMatchObject([{ id: CATCH_ID, weightKg: 14 }])
  })

  it('offers Records for an unknown id', async () => {
    await renderApp('/catch/unknown')
    expect(screen.getByText('Catch not found')).toBeVisible()

    await pressControl('Open Records')

    expect(screen).toHavePathname('/records')
  })
})

describe('deleting a catch', () => {
  it('removes it after confirmation', async () => {
    await openStoredCatch()

    await pressControl('Delete catch')

    expect(screen.getByText('No catches yet')).toBeVisible()
  })

  it('keeps it when the confirmation is cancelled', async () => {
    const app = await openStoredCatch()
    app.services.requestConfirmation.mockResolvedValue(false)

    await pressControl('Delete catch')

    expect(listCatches(app)).toHaveLength(1)
  })
})
