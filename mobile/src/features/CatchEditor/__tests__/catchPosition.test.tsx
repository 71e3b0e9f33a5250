import { buildCatch, buildId } from '@chakara/domain/records/__tests__/builders'
import { SECOND_MS } from '@chakara/domain/time/durations'
import { screen } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { advanceTime, pickDateTime, pressChart, pressControl, typeText } from '@testSupport/userActions'

import { listCatches, saveSeerFish } from './catchActions'

const BOAT_POSITION = { lat: 10.25, lon: 76.1 }
const NO_POSITION = { lat: null, lon: null }

async function typePosition(latitudeText, longitudeText) {
  await pressControl('Map')
  await typeText('Latitude', latitudeText)
  await typeText('Longitude', longitudeText)
  await pressControl('Use this position')
}

describe('GPS position of a new catch', () => {
  it('shows the reading and its accuracy', async () => {
    await renderApp('/catch/new', { position: BOAT_POSITION })

    expect(screen.getByText('10° 15.000′ N')).toBeVisible()
    expect(screen.getByText('From GPS, within 8 m')).toBeVisible()
  })

  it('saves the reading and the time of the moment of saving', async () => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await advanceTime(300 * SECOND_MS)
    await app.location.sendReading({ lat: 10.26, lon: 76.09 })

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ lat: 10.26, lon: 76.09, caughtAt: '2027-01-08T04:05:00.000Z' }])
  })

  it('saves at once without a position while no reading arrives', async () => {
    const app = await renderApp('/catch/new', { isLocationAllowed: true })
    expect(screen.getByText('Looking for GPS')).toBeVisible()

    await saveSeerFish('12.5')

    expect(listCatches(app)).toMatchObject([{ weightKg: 12.5, ...NO_POSITION }])
  })

  it('does not save a reading from 03:30 at 07:00', async () => {
    const app = await renderApp('/catch/new', {
      position: { ...BOAT_POSITION, measuredAt: Date.parse('2027-01-08T03:30:00+05:30') },
      currentTime: Date.parse('2027-01-08T07:00:00+05:30')
    })
    expect(screen.getByText('GPS lost')).toBeVisible()

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([NO_POSITION])
  })

  it.each([
    [60, BOAT_POSITION],
    [61, NO_POSITION]
  ])('saves a reading that is %i s old as %j', async (ageSeconds, expected) => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await advanceTime(ageSeconds * SECOND_MS)

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([expected])
  })

  it('shows the reading after location is turned on', async () => {
    await renderApp('/catch/new', { position: BOAT_POSITION, isLocationAllowed: false })
    expect(screen.getByText('Location is off')).toBeVisible()

    await pressControl('Turn on')

    expect(screen.getByText('10° 15.000′ N')).toBeVisible()
  })

  it('can be removed', async () => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await pressControl('Remove position')

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([NO_POSITION])
  })

  it('can be restored after its removal', async () => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await pressControl('Remove position')
    await pressControl('Use GPS position')

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([BOAT_POSITION])
  })

  it('is not saved with a time yesterday', async () => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await pickDateTime('Time', '2027-01-07T01:00:00Z')
    expect(screen.getByText('No position')).toBeVisible()

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ caughtAt: '2027-01-07T01:00:00.000Z', ...NO_POSITION }])
  })
})

describe('position on the map', () => {
  it('replaces the GPS reading', async () => {
    const app = await renderApp('/catch/new', { position: BOAT_POSITION })
    await pressControl('Map')
    await pressChart({ lat: 10.5, lon: 75.75 })
    await pressControl('Use this position')

    await saveSeerFish()

    expect(listCatches(app)).toMatchObject([{ lat: 10.5, lon: 75.75 }])
  })

  it.each([
    ['9.2833', '09° 16.998′ N'],
    ['9,2833', '09° 16.998′ N'],
    ["9°17'N", '09° 17.000′ N'],
    ['N 9 17', '09° 17.000′ N'],
    ['9 17 0 n', '09° 17.000′ N'],
    ['9° 17′ 00″ N', '09° 17.000′ N'],
    ['-0 30', '00° 30.000′ S']
  ])('reads the latitude "%s" as %s', async (latitudeText, expected) => {
    await renderApp('/catch/new')

    await typePosition(latitudeText, '79.3')

    expect(screen.getByText(expected)).toBeVisible()
  })

  it('refuses 75 minutes', async () => {
    await renderApp('/catch/new')

    await typePosition('9 75 N', '79.3')

    expect(screen.getByText('Minutes and seconds must be below 60.')).toBeVisible()
  })

  it('keeps a typed position when it is reopened and saved again', async () => {
    const app = await renderApp('/records')
    await pressControl('Log catch')
    await typePosition('09 17.000 N', '079 18.000 E')
    await saveSeerFish()
    await pressControl(/^Seer fish/)
    await pressControl('Map')
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('09° 17.000′ N')
    await pressControl('Use this position')

    await pressControl('Save catch')

    expect(listCatches(app)).toMatchObject([{ lat: 9.283333, lon: 79.3 }])
  })

  it('carries rounded minutes into the degrees', async () => {
    const catchRecord = buildCatch({ id: buildId(1), lat: 9.9999999, lon: 76 })

    await renderApp(`/catch/${catchRecord.id}`, { records: { catches: [catchRecord] } })

    expect(screen.getByText('10° 00.000′ N')).toBeVisible()
  })
})
