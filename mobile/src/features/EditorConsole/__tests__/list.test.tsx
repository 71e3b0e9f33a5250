import { act, screen } from '@testing-library/react-native'
import { buildAdvisory } from '@testSupport/fixtures'
import { flushUpdates, getChartFeatures, pressChart, pressControl, selectOption } from '@testSupport/userActions'
import { router } from 'expo-router'

import { buildDraft, confirmPublication, renderEditor } from './support/renderEditor'

const keralaDraft = buildDraft({ title: 'Off Munambam' })
const goaDraft = buildDraft({
  title: 'Off Vasco',
  region: 'goa',
  geometry: { type: 'Point', coordinates: [73.4, 15.3] }
})
const earlierZone = buildAdvisory({ title: 'Off Kochi' })

const selectAll = () => pressControl(/^Select all \d/, 'checkbox')
const listStatuses = app => app.listStored().map(advisory => advisory.status)
const listDrawnIds = () => getChartFeatures('advisories').map(feature => feature.properties.advisoryId)

describe('selection', () => {
  it('selects one region', async () => {
    const app = await renderEditor('/editor', [keralaDraft, goaDraft])
    await pressControl('Select all in Goa', 'checkbox')

    await confirmPublication('Publish 1')

    expect(listStatuses(app)).toEqual(['draft', 'published'])
  })

  it('does not publish a selected draft that the filter hides', async () => {
    const app = await renderEditor('/editor', [keralaDraft, goaDraft, buildDraft({ type: 'bloom' })])
    await selectAll()
    await selectOption('Region', 'Kerala')
    await selectOption('Type', 'Fishing zone')

    await confirmPublication('Publish 1')

    expect(listStatuses(app)).toEqual(['published', 'draft', 'draft'])
  })

  it('leaves an expired draft out of select-all', async () => {
    await renderEditor('/editor', [goaDraft, buildDraft({ validTo: '2027-01-08T03:59:00.000Z' })])

    await selectAll()

    expect(screen.getByRole('checkbox', { name: /Off Vasco/ })).toBeChecked()
    expect(screen.getByRole('checkbox', { name: /Expired/ })).not.toBeChecked()
  })

  it('refuses more than 3000 advisories', async () => {
    await renderEditor(
      '/editor',
      Array.from({ length: 3001 }, () => buildDraft())
    )

    await selectAll()

    expect(screen.getByText('Select at most 3000 at a time. Go region by region.')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Publish 3001' })).toBeDisabled()
  })
})

describe('map preview', () => {
  it('draws only the selection', async () => {
    await renderEditor('/editor', [keralaDraft, goaDraft])
    await pressControl(/Off Vasco/, 'checkbox')

    await pressControl('See on map')

    expect(listDrawnIds()).toEqual([goaDraft.id])
  })

  it('deselects a pressed advisory', async () => {
    await renderEditor('/editor', [keralaDraft, goaDraft])
    await selectAll()
    await pressControl('See on map')

    await pressChart({ lat: 15.3, lon: 73.4 })
    await pressControl(/Off Vasco/, 'checkbox')

    expect(listDrawnIds()).toEqual([keralaDraft.id])
  })
})

describe('publication', () => {
  it('withdraws the earlier day by default', async () => {
    const app = await renderEditor('/editor', [keralaDraft, earlierZone])
    await selectAll()

    await confirmPublication('Publish 1')

    expect(listStatuses(app)).toEqual(['published', 'withdrawn'])
    expect(screen.getByText('1 advisory published. 1 advisory withdrawn.')).toBeVisible()
  })

  it('keeps the earlier day when the offer is declined', async () => {
    const app = await renderEditor('/editor', [keralaDraft, earlierZone])
    await selectAll()
    await pressControl('Publish 1')

    await pressControl(/Withdraw 1 zone from an earlier day/, 'checkbox')
    await pressControl('Publish now')

    expect(listStatuses(app)).toEqual(['published', 'published'])
  })

  it.each([
    ['cloud_cover', 'withdrawn'],
    ['fishing_ban', 'published']
  ])('by default leaves a %s notice %s', async (reason, expectedStatus) => {
    const app = await renderEditor('/editor', [keralaDraft, buildAdvisory({ type: 'no_pfz', reason })])
    await selectAll()

    await confirmPublication('Publish 1')

    expect(listStatuses(app)).toEqual(['published', expectedStatus])
  })

  it('is unavailable until the published zones are loaded', async () => {
    const app = await renderEditor('/editor', [keralaDraft, earlierZone])
    await selectAll()
    app.api.isReachable = false
    await pressControl('Publish 1')
    expect(screen.queryByText('Publish now')).toBeNull()

    app.api.isReachable = true
    await pressControl('Try again')

    expect(screen.getByText('Withdraw 1 zone from an earlier day')).toBeVisible()
  })

  it("updates the editor's own Map", async () => {
    await renderEditor('/map', [keralaDraft, earlierZone])
    act(() => router.push('/editor'))
    await flushUpdates()
    await selectAll()

    await confirmPublication('Publish 1')
    await pressControl('Back')

    expect(listDrawnIds()).toEqual([keralaDraft.id])
  })
})

describe('withdrawal', () => {
  it.each([
    [true, 'withdrawn'],
    [false, 'published']
  ])('with the confirmation %s leaves the advisory %s', async (isConfirmed, expectedStatus) => {
    const app = await renderEditor('/editor', [earlierZone])
    app.services.requestConfirmation.mockResolvedValue(isConfirmed)
    await pressControl('Published', 'radio')
    await selectAll()

    await pressControl('Withdraw 1')

    expect(listStatuses(app)).toEqual([expectedStatus])
  })
})
