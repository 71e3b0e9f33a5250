import { screen } from '@testing-library/react-native'

import { renderStoredApp, STORED_ENTRIES, STORED_IDS } from '@testSupport/storedData'

const CORRUPTIONS = [
  ['missing', () => undefined],
  ['garbage', () => '\u0000\uFFFD%PDF'],
  ['truncated', text => text.slice(0, text.length / 2)],
  ['null', () => 'null'],
  ['of the wrong shape', () => '{"formatVersion":1,"record":7,"value":{"body":[7],"etag":null,"receivedAt":0}}']
]

/** A screen that reads the key. Home, or the start-up itself, reads the others. */
const URLS_BY_KEY_PREFIX = {
  catches: '/records',
  vessels: `/vessel/${STORED_IDS.vessel}`,
  trips: '/trips',
  tickets: '/settings/support',
  'next-waypoint': `/active-trip/${STORED_IDS.trip}`
}

const REDIRECTS_BY_KEY = { credentials: '/sign-in', profile: '/profile-setup' }

describe.each(STORED_ENTRIES)('the stored value $key', entry => {
  it.each(CORRUPTIONS)('does not crash the app when it is %s', async (_description, corruptText) => {
    const url = URLS_BY_KEY_PREFIX[entry.key.split(/[/:]/)[0]] ?? '/'
    const entries = [...STORED_ENTRIES.filter(other => other !== entry), { ...entry, text: corruptText(entry.text) }]

    await renderStoredApp(
      url,
      entries.filter(({ text }) => text !== undefined)
    )

    expect(screen.queryByText('Something went wrong')).toBeNull()
    expect(screen).toHavePathname(REDIRECTS_BY_KEY[entry.key] ?? url)
  })
})

describe('a missing profile', () => {
  it('is restored from the server on reconnect', async () => {
    const app = await renderStoredApp(
      '/',
      STORED_ENTRIES.filter(({ key }) => key !== 'profile')
    )
    await app.setOnline(true)

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })
})
