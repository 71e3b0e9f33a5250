import { EDITOR_ACCOUNT } from '../../dev/sampleData/accounts'
import { captureScreen } from '../support/captureScreen'
import { pressChart } from '../support/chart'
import { loadZoneDrafts } from '../support/editorConsole'
import { test } from '../support/fixtures'

const LIST_URL_PATTERN = /\/api\/advisories\?status=/

async function openEditorRoute(phone, url) {
  await phone.signIn(EDITOR_ACCOUNT)
  await phone.restart(url)
}

test('editor list', async ({ phone, backend }) => {
  await backend.seedSampleData()
  const editor = await backend.createApiClient(EDITOR_ACCOUNT)
  const fields = { region: 'kerala', body: '', sourceAgency: 'Sample data', validFrom: '2026-10-05T10:30:00Z' }
  await editor.post('/advisories', {
    ...fields,
    type: 'warning',
    title: 'Swell surge warning for the low-lying coast from Vizhinjam to Kasaragod',
    validTo: '2026-10-06T18:29:00Z'
  })
  const notice = { ...fields, type: 'no_pfz', reason: 'cloud_cover', title: 'Cloud', validTo: '2026-10-08T18:29:00Z' }
  await editor.post('/advisories/publish', { ids: [(await editor.post('/advisories', notice)).data.id] })
  await openEditorRoute(phone, '/editor')
  await phone.pressControl('Select all in Gujarat', 'checkbox')
  await captureScreen(phone, 'editor-list')
  await phone.selectOption('Region', 'Kerala')
  await phone.pressControl('Select all in Kerala', 'checkbox')
  await captureScreen(phone, 'editor-list-expired')
  await phone.pressControl('See on map')
  await captureScreen(phone, 'editor-preview')
  await phone.pressControl('Publish 3')
  await captureScreen(phone, 'editor-publication')
  await phone.pressControl('Publish now')
  await phone.pressControl('Published', 'radio')
  await captureScreen(phone, 'editor-published')
  await phone.setOnline(false)
  await phone.selectOption('Type', 'Official warning')
  await captureScreen(phone, 'editor-stale-filtered')
})

test('editor loaded day', async ({ phone, backend }) => {
  await loadZoneDrafts(backend, 227, '2026-10-08')
  await openEditorRoute(phone, '/editor')
  await phone.pressControl(/^Select all 227/, 'checkbox')
  await phone.pressControl('See on map')
  await captureScreen(phone, 'editor-preview-all')
  await phone.pressControl('See list')
  await phone
    .getControl(/^Edit Off/)
    .first()
    .click()
  await captureScreen(phone, 'editor-form-zone')
  await phone.pressControl('Change the place')
  await captureScreen(phone, 'editor-geometry-line')
  await phone.pressControl(/^Move point 3:/)
  await phone.typeText('Latitude', '69.5')
  await phone.pressControl('Use this position')
  await captureScreen(phone, 'editor-geometry-outside')
})

test('editor form', async ({ phone }) => {
  await openEditorRoute(phone, '/editor/new')
  await phone.pressControl('Algal bloom')
  await captureScreen(phone, 'editor-form-new')
  await phone.pressControl('Draw or type the place')
  await captureScreen(phone, 'editor-geometry-empty')
  await pressChart(phone, { lat: 10, lon: 75.9 })
  await pressChart(phone, { lat: 11, lon: 74.6 })
  await pressChart(phone, { lat: 11, lon: 75.5 })
  await pressChart(phone, { lat: 9.8, lon: 74.9 })
  await captureScreen(phone, 'editor-geometry-crossing')
  await phone.pressControl('Undo')
  await phone.pressControl('Use this place')
  await phone.pressControl('Current')
  await phone.typeText('Speed', '40')
  await phone.typeText('Flows towards', '160')
  await phone.pickDateTime('Valid to', '2026-10-06T12:00')
  await phone.pressControl('Save draft')
  await captureScreen(phone, 'editor-form-errors')
})

test('editor states', async ({ phone, backend }) => {
  await openEditorRoute(phone, '/editor/unknown')
  await phone.getText('Advisory not found').waitFor()
  await captureScreen(phone, 'editor-not-found')
  await phone.pressControl('See list')
  await captureScreen(phone, 'editor-empty')
  await phone.page.route(LIST_URL_PATTERN, () => {})
  await phone.pressControl('Published', 'radio')
  await captureScreen(phone, 'editor-loading')
  await phone.page.route(LIST_URL_PATTERN, route => route.abort())
  await phone.pressControl('Withdrawn', 'radio')
  await captureScreen(phone, 'editor-offline')
  await phone.page.route(LIST_URL_PATTERN, route => route.fulfill({ status: 503 }))
  await phone.pressControl('Try again')
  await captureScreen(phone, 'editor-error')
  await backend.pool.query("UPDATE users SET role = 'fisher'")
  await phone.restart('/editor')
  await phone.getText('Not allowed').waitFor()
  await captureScreen(phone, 'editor-not-allowed')
})
