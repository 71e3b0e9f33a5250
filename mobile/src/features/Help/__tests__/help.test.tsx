import { buildId, buildTrip, buildVessel } from '@chakara/domain/records/__tests__/builders'
import { MINUTE_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pressControl } from '@testSupport/userActions'
import { Linking } from 'react-native'

const position = { lat: 10.246, lon: 76.06 }
const records = {
  vessels: [
    buildVessel({ id: buildId(1), name: 'Sea Star', registrationNo: 'IND-KL-04-MM-1', crewCount: 6 }),
    buildVessel({ id: buildId(2), name: 'St. Antony', registrationNo: 'IND-KL-04-MO-2', crewCount: 3 })
  ],
  trips: [buildTrip({ status: 'active', vesselId: buildId(2) })]
}

describe('Help', () => {
  it('shows the position in degrees and minutes', async () => {
    await renderApp('/help', { position })

    expect(screen.getByText('10° 14.760′ N')).toBeVisible()
    expect(screen.getByText('076° 03.600′ E')).toBeVisible()
  })

  it('labels a lost position with its age', async () => {
    await renderApp('/help', { position })

    await advanceTime(12.5 * MINUTE_MS)

    expect(screen.getByText('Last known, 12 min ago')).toBeVisible()
  })

  it('shows the radio channel without location and without a vessel', async () => {
    await renderApp('/help', { isOnline: false })

    expect(screen.getByText('Location is off')).toBeVisible()
    expect(screen.getByText('VHF channel 16')).toBeVisible()
  })

  it('says that it sends nothing', async () => {
    await renderApp('/help')

    expect(screen.getByText(/^This app sends nothing by itself/)).toBeVisible()
  })

  it('shows the vessel of the active trip', async () => {
    await renderApp('/help', { records })

    expect(screen.getByText('IND-KL-04-MO-2')).toBeVisible()
    expect(screen.getByText('3')).toBeVisible()
  })

  it('shows the vessel of the latest trip when none is active', async () => {
    await renderApp('/help', { records: { ...records, trips: [buildTrip({ vesselId: buildId(2) })] } })

    expect(screen.getByText('IND-KL-04-MO-2')).toBeVisible()
  })

  it('shows another vessel when it is selected', async () => {
    await renderApp('/help', { records })

    await pressControl('Sea Star')

    expect(screen.getByText('IND-KL-04-MM-1')).toBeVisible()
  })

  it('hides only the vessel while record-keeping is off', async () => {
    await renderApp('/help', { position, records, profile: { recordKeeping: false } })

    expect(screen.getByText('10° 14.760′ N')).toBeVisible()
    expect(screen.queryByText('IND-KL-04-MO-2')).toBeNull()
  })

  it.each([
    ['Call Coast Guard, 1554', 'tel:1554'],
    ['Call Coastal police, 1093', 'tel:1093']
  ])('opens the dialler for "%s"', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await renderApp('/help')

    await pressControl(buttonName)

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl)
  })

  it('states the number when the dialler cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:1554'))
    await renderApp('/help')

    await pressControl('Call Coast Guard, 1554')

    expect(screen.getByText('Could not open the phone app. Dial 1554 yourself.')).toBeVisible()
  })
})
