import { isAdvisoryActive } from '@chakara/domain/advisories/validity'
import { REGION_IDS } from '@chakara/domain/regions/regions'
import { getIstDate } from '@chakara/domain/time/ist'

import { EDITOR_ACCOUNT, FISHER_ACCOUNT } from '../../dev/sampleData/accounts'
import { listDrawnFeatures, pressChart } from '../support/chart'
import { loadZoneDrafts } from '../support/editorConsole'
import { expect, test } from '../support/fixtures'

async function listActiveAdvisories(backend) {
  const fisher = await backend.createApiClient(FISHER_ACCOUNT)
  const responses = await Promise.all(REGION_IDS.map(region => fisher.get(`/advisories?region=${region}`)))

  return responses
    .flatMap(response => response.data.advisories)
    .filter(advisory => isAdvisoryActive(advisory, backend.getCurrentTime()))
}

function installTapCounter() {
  window.tapCount = 0
  document.addEventListener('pointerdown', () => window.tapCount++, { capture: true })
}

test('a loaded day of 227 drafts is reviewed and replaces the earlier day in six taps', async ({ phone, backend }) => {
  await backend.seedSampleData()
  await backend.pool.query("DELETE FROM advisories WHERE status = 'draft'")
  await loadZoneDrafts(backend, 227, '2026-10-08')
  await phone.signIn(EDITOR_ACCOUNT)
  await phone.page.evaluate(installTapCounter)

  await phone.openTab('Settings')
  await phone.pressControl(/^Editor console/)
  await phone.pressControl(/^Select all 227/, 'checkbox')
  await phone.pressControl('See on map')
  await expect(phone.getText('227 advisories on the map')).toBeVisible()
  await expect.poll(() => listDrawnFeatures(phone, 'advisories-line')).not.toEqual([])
  await phone.pressControl('Publish 227')
  await phone.pressControl('Publish now')

  await expect(phone.getText('227 advisories published. 86 advisories withdrawn.')).toBeVisible()
  expect(await phone.page.evaluate(() => window.tapCount)).toBe(6)
  const zones = (await listActiveAdvisories(backend)).filter(advisory => advisory.type === 'pfz')
  expect(zones.map(zone => getIstDate(zone.validFrom))).toEqual(Array(227).fill('2026-10-07'))
})

test('a bloom is drawn, published and withdrawn through the form', async ({ phone, backend }) => {
  await phone.signIn(EDITOR_ACCOUNT)
  await phone.restart('/editor')
  await phone.pressControl('New')
  await phone.pressControl('Algal bloom')
  await phone.pressControl('Draw or type the place')
  await pressChart(phone, { lat: 10, lon: 75.9 })
  await pressChart(phone, { lat: 10.8, lon: 75.5 })
  await pressChart(phone, { lat: 10, lon: 75 })
  await phone.pressControl('Use this place')
  await phone.pressControl('High', 'radio')
  await phone.typeText('Title', 'Red tide off Kochi')
  await phone.typeText('Source agency', 'CMFRI')

  await phone.pressControl('Publish')
  await phone.pressControl('Publish now')

  await expect(phone.getText('1 advisory published.')).toBeVisible()
  expect(await listActiveAdvisories(backend)).toMatchObject([
    { title: 'Red tide off Kochi', region: 'kerala', bloomSeverity: 'high', geometry: { type: 'Polygon' } }
  ])

  await phone.pressControl('Published', 'radio')
  await phone.pressControl('Edit Red tide off Kochi')
  await expect(phone.getText('Edit advisory')).toBeVisible()
  await phone.pressControl('Withdraw')
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click()

  await expect(phone.getText('1 advisory withdrawn.')).toBeVisible()
  expect(await listActiveAdvisories(backend)).toEqual([])
})
