import { screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { pickDateTime, pressChart, pressControl, typeText } from '@testSupport/userActions'

import { buildDraft, confirmPublication, renderEditor } from './support/renderEditor'

const coordinates = Array.from({ length: 60 }, (_, index) => [75.9 + Math.sin(index) / 70, 10 + index / 70])
const loadedZone = buildDraft({ landingCentreName: 'Munambam', geometry: { type: 'LineString', coordinates } })

async function renderWarningForm() {
  const app = await renderEditor('/editor/new')
  await pressControl('Official warning')
  await typeText('Title', 'High waves')
  await typeText('Source agency', 'IMD')

  return app
}

async function renderGeometryEditor(shapeLabel, positions = []) {
  await renderEditor('/editor/new')
  await pressControl('Draw or type the place')
  await pressControl(shapeLabel, 'radio')
  for (const [lat, lon] of positions) await pressChart({ lat, lon })
}

async function renderLoadedLine() {
  const app = await renderEditor(`/editor/${loadedZone.id}`, [loadedZone])
  await pressControl('Change the place')

  return app
}

async function typePosition(latitude, longitude) {
  await typeText('Latitude', latitude)
  await typeText('Longitude', longitude)
  await pressControl('Use this position')
}

async function saveGeometry(app) {
  await pressControl('Use this place')
  await pressControl('Save draft')

  return app.listStored()[0].geometry.coordinates
}

describe('advisory form', () => {
  it('names every missing field', async () => {
    await renderEditor('/editor/new')

    await pressControl('Publish')

    expect(screen.getByText('Draw or type where this is.')).toBeVisible()
    expect(screen.getByText('Enter a title of up to 120 letters.')).toBeVisible()
    expect(screen.getByText('Enter who issued this, in up to 80 letters.')).toBeVisible()
  })

  it('shows a reversed validity until the start is corrected', async () => {
    await renderWarningForm()
    await pickDateTime('Valid from', '2027-01-12T06:00+05:30')
    await pressControl('Save draft')
    expect(screen.getByText('The end must be after the start.')).toBeVisible()

    await pickDateTime('Valid from', '2027-01-09T06:00+05:30')

    expect(screen.queryByText('The end must be after the start.')).toBeNull()
  })

  it('does not submit the fields of another type', async () => {
    const app = await renderEditor(`/editor/${loadedZone.id}`, [loadedZone])
    await typeText('Depth', '32')
    await pressControl('Current')
    await typeText('Speed', '0,6')
    await typeText('Flows towards', '160')

    await pressControl('Save draft')

    expect(app.listStored()).toMatchObject([{ type: 'current', depthM: null, currentSpeedKn: 0.6, currentDirDeg: 160 }])
  })

  it('lists an edited title in place of the generated one', async () => {
    await renderEditor('/editor', [loadedZone])
    await pressControl('Edit Off Munambam')
    await typeText('Title', 'Tuna line')

    await pressControl('Save draft')

    expect(screen.getByRole('checkbox', { name: /Tuna line/ })).toBeVisible()
  })

  it('keeps its content when the request fails', async () => {
    const app = await renderWarningForm()
    app.api.isReachable = false

    await pressControl('Save draft')

    expect(screen.getByText('Could not reach Chakara. Check your signal and try again.')).toBeVisible()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('High waves')
  })

  it('creates no duplicate when a failed publication is retried', async () => {
    const app = await renderWarningForm()
    jest
      .spyOn(app.api.handlers, 'POST /advisories/publish')
      .mockRejectedValueOnce(new ErrorResponse(503, 'unavailable'))
    await confirmPublication('Publish')

    await pressControl('Publish now')

    expect(app.listStored()).toMatchObject([{ title: 'High waves', status: 'published' }])
  })

  it('stays open when the editor declines to discard the changes', async () => {
    const app = await renderEditor('/editor')
    app.services.requestConfirmation.mockResolvedValue(false)
    await pressControl('New')
    await typeText('Title', 'High waves')

    await pressControl('Back')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('High waves')
  })
})

describe('geometry editor', () => {
  // prettier-ignore
  const crossingCorners = [[10, 75], [11, 75.5], [10, 75.5], [11, 75]]

  it('refuses an area of two points', async () => {
    await renderGeometryEditor('Area', crossingCorners.slice(0, 2))

    await pressControl('Use this place')

    expect(screen.getByText('Add at least 3 points.')).toBeVisible()
  })

  it('refuses a self-crossing area', async () => {
    await renderGeometryEditor('Area', crossingCorners)

    await pressControl('Use this place')

    expect(screen.getByText('The edges cross each other. Undo or move a point.')).toBeVisible()
  })

  it('refuses a typed position outside the chart', async () => {
    await renderGeometryEditor('Point')
    await pressControl('Type a point')

    await typePosition('75.9', '10.1')

    expect(screen.getByText(/^This position is outside the chart/)).toBeVisible()
  })

  it('warns of a place far from the region', async () => {
    await renderGeometryEditor('Point', [[21, 69.5]])

    await pressControl('Use this place')

    expect(screen.getByText('This place is far from Kerala. Is the region right?')).toBeVisible()
  })

  it('restores all 60 vertices with Undo', async () => {
    const app = await renderLoadedLine()
    await pressControl('Remove all points')

    await pressControl('Undo')

    expect(await saveGeometry(app)).toEqual(coordinates)
  })

  it('changes only the typed vertex', async () => {
    const app = await renderLoadedLine()
    await pressControl(/^Move point 2:/)

    await typePosition('10 30 N', '75 45 E')

    expect(await saveGeometry(app)).toEqual(coordinates.with(1, [75.75, 10.5]))
  })

  it('removes one vertex', async () => {
    const app = await renderLoadedLine()

    await pressControl('Remove point 1')

    expect(await saveGeometry(app)).toEqual(coordinates.slice(1))
  })
})
