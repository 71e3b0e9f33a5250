import { test as baseTest, expect } from '@playwright/test'

import { startBackend } from './backend'
import { openPhone } from './phone'

export const test = baseTest.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  async backend({}, runTest) {
    const backend = await startBackend()
    await runTest(backend)
    await backend.stop()
  },

  /** Opens further phones. An uncaught error on any of them fails the test. */
  async createPhone({ browser, backend }, runTest) {
    const phones = []
    await runTest(async contextOptions => {
      phones.push(await openPhone(browser, backend, contextOptions))

      return phones.at(-1)
    })
    await Promise.all(phones.map(phone => phone.page.context().close()))
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([])
  },

  async phone({ createPhone }, runTest) {
    await runTest(await createPhone())
  }
})

export { expect }
