import { HOUR_MS, MINUTE_MS } from '@chakara/domain/time/durations'

import { expect, test } from '../support/fixtures'

test.beforeEach(async ({ phone }) => {
  await phone.signIn()
  await phone.restart('/weather')
  await expect(phone.getText('Wind and gusts')).toBeVisible()
})

test('check 9, offline weather: the cached forecast shows with its age', async ({ phone }) => {
  await phone.setOnline(false)
  await phone.advanceTime(11 * HOUR_MS + 10 * MINUTE_MS)

  await phone.restart('/weather')

  await expect(phone.getText('Last updated 11 hours ago')).toBeVisible()
  await expect(phone.getControl(/^14:30, Strong wind/)).toBeInViewport()
})

test('an hour that is opened at the end of the screen scrolls into view', async ({ phone }) => {
  await phone.pressControl(/^10:30/)

  await expect(phone.getText('Swell')).toBeInViewport()
})

test('a press on the wind chart scrolls the list to that hour', async ({ phone }) => {
  // The chart starts at 03:30, and x = 243 is the centre of the bar 30 hours later.
  await phone.getControl(/^Chart of wind/, 'img').click({ position: { x: 243, y: 80 } })

  await expect(phone.getControl('Tomorrow', 'heading').last()).toBeInViewport()
  await expect(phone.getControl(/^09:30/).and(phone.page.locator('[aria-selected=true]'))).toBeInViewport()
})
