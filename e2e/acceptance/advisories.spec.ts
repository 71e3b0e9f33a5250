import { createAdvisoryPublisher } from '../support/advisoryPublisher'
import { listDrawnFeatures } from '../support/chart'
import { expect, test } from '../support/fixtures'

test('check 7, advisory validity: a zone published with validTo in the past is not active', async ({
  backend,
  phone
}) => {
  const { publishAdvisory } = await createAdvisoryPublisher(backend)
  const activeZone = await publishAdvisory({ title: 'Off Munambam' })
  await publishAdvisory({ title: 'Off Vypin', validTo: '2026-10-06T23:59:00+05:30' })
  await phone.signIn()

  await phone.restart('/advisories')
  await expect(phone.getControl('Fishing zones 1')).toBeVisible()
  await expect(phone.getControl(/Off Vypin/)).toContainText('Ended yesterday')

  await phone.restart('/map')
  const drawnIds = (await listDrawnFeatures(phone, 'advisories-line')).map(({ advisoryId }) => advisoryId)
  expect(new Set(drawnIds)).toEqual(new Set([activeZone.id]))
})
