import { createAdvisoryPublisher } from '../support/advisoryPublisher'
import { listDrawnFeatures, pressChart } from '../support/chart'
import { expect, test } from '../support/fixtures'

async function listDrawnAdvisoryIds(phone) {
  return (await listDrawnFeatures(phone, 'advisories-line')).map(({ advisoryId }) => advisoryId)
}

test('check 8, withdrawal: a withdrawn zone is gone from the Map after a refresh', async ({ backend, phone }) => {
  const { publishAdvisory, withdrawAdvisory } = await createAdvisoryPublisher(backend)
  const zone = await publishAdvisory()
  await phone.signIn()
  await phone.openTab('Map')
  await expect.poll(() => listDrawnAdvisoryIds(phone)).toContain(zone.id)
  await pressChart(phone, { lat: 10.2, lon: 75.9 })
  await expect(phone.getControl('Plan a trip')).toBeInViewport()

  await withdrawAdvisory(zone)
  await phone.pressControl('Update advisories')

  await expect.poll(() => listDrawnAdvisoryIds(phone)).toEqual([])
  await expect(phone.getControl('Plan a trip')).toBeHidden()
})

test('the first opening of the Map in airplane mode draws the coast, labels and zones', async ({ backend, phone }) => {
  const { publishAdvisory } = await createAdvisoryPublisher(backend)
  const zone = await publishAdvisory()
  await phone.signIn()
  await phone.restart('/advisories')
  await expect(phone.getControl('Fishing zones 1')).toBeVisible()

  await phone.setOnline(false)
  await phone.restart('/map')

  await expect(phone.getText(/^Offline/)).toBeVisible()
  await expect.poll(() => listDrawnFeatures(phone, 'coast')).not.toEqual([])
  await expect.poll(() => listDrawnFeatures(phone, 'towns')).toContainEqual(expect.objectContaining({ name: 'Kochi' }))
  await expect.poll(() => listDrawnAdvisoryIds(phone)).toContain(zone.id)
})
