import { buildCatch, buildId, buildTrip, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, selectOption, typeText } from '@testSupport/userActions'

async function openVessels(records) {
  const app = await renderApp('/records', { records })
  await pressControl('Vessels', 'radio')

  return app.getSession().syncEngine
}

describe('vessel editor', () => {
  it('saves every field', async () => {
    const syncEngine = await openVessels()
    await pressControl('Add vessel')
    await typeText('Vessel name', ' Sea Star ')
    await typeText('Registration number', 'IND-KL-04-MM-1482')
    await typeText('Length', '14,5')
    await typeText('Engine power', '110')
    await selectOption('Gear type', 'Purse seine')
    await typeText('Number of crew', '6')

    await pressControl('Save vessel')

    expect(syncEngine.listRecords('vessels')).toMatchObject([
      {
        name: 'Sea Star',
        registrationNo: 'IND-KL-04-MM-1482',
        lengthM: 14.5,
        engineHp: 110,
        gearType: 'purse_seine',
        crewCount: 6
      }
    ])
  })

  it.each([
    ['Vessel name', ' ', 'Enter a name of 1 to 40 letters.'],
    ['Registration number', 'X'.repeat(41), 'Use at most 40 letters and digits.'],
    ['Length', '0', 'Enter a length above 0 m, up to 200 m.'],
    ['Engine power', 'ten', 'Enter a power from 0 to 20000 hp.'],
    ['Number of crew', '2.5', 'Enter a whole number from 0 to 200.']
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderApp('/vessel/new')
    await typeText(label, text)

    await pressControl('Save vessel')

    expect(screen.getByText(expectedError)).toBeVisible()
  })

  it('keeps an engine power of 0 when the name is edited', async () => {
    await openVessels({ vessels: [buildVessel({ name: 'Sea Star', engineHp: 0 })] })
    await pressControl(/Sea Star/)
    await typeText('Vessel name', 'St. Antony')

    await pressControl('Save vessel')

    expect(screen.getByRole('button', { name: /St. Antony/ })).toHaveTextContent(/0 hp/)
  })

  it('deletes a vessel without its trips and catches', async () => {
    const syncEngine = await openVessels({
      vessels: [buildVessel({ id: buildId(1), name: 'Sea Star' })],
      trips: [buildTrip({ id: buildId(2), vesselId: buildId(1) })],
      catches: [buildCatch({ tripId: buildId(2) })]
    })
    await pressControl(/Sea Star/)

    await pressControl('Delete vessel')

    expect(screen.getByText('No vessels yet')).toBeVisible()
    expect(syncEngine.listRecords('trips')).toHaveLength(1)
    expect(syncEngine.listRecords('catches')).toHaveLength(1)
  })

  it('shows "Vessel not found" for an unknown id', async () => {
    await renderApp('/vessel/unknown')

    expect(screen.getByText('Vessel not found')).toBeVisible()
  })
})
