import { expect, test } from '../support/fixtures'

test("check 10, location denied: Tides lists the home region's stations and a prompt", async ({ phone, backend }) => {
  await backend.seedSampleData()
  await phone.signIn()

  await phone.restart('/tides')

  await expect(phone.getText('Showing stations in Kerala. Turn on location to find the nearest one.')).toBeVisible()
  await expect(phone.getControl('Turn on')).toBeVisible()
  await expect(phone.getControl(/^Tide curve for Wed 7 Oct/, 'img')).toBeVisible()

  await phone.pressControl(/^Tide station/)

  await expect(phone.page.getByRole('dialog').getByRole('button', { name: 'from Munambam' })).toHaveText([/^Kochi/])
})

test('the day strip keeps its height on a tall screen', async ({ createPhone, backend }) => {
  const phone = await createPhone({ viewport: { width: 600, height: 1200 } })
  await backend.seedSampleData()
  await phone.signIn()

  await phone.restart('/tides')

  const { height } = await phone.getControl('Wed 7 Oct').boundingBox()
  expect(height).toBeLessThan(60)
})
