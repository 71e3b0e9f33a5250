import { createI18n } from '@locales/i18n'
import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'

import { BoundaryCoverageNotice } from '../BoundaryCoverageNotice'
import { RouteBoundaryNotice } from '../RouteBoundaryNotice'
import { ZoneBoundaryNotice } from '../ZoneBoundaryNotice'

function renderNotice(notice) {
  render(<I18nextProvider i18n={createI18n()}>{notice}</I18nextProvider>)
}

/** At 9.15° N the Sri Lanka line is at 79.5333° E. */
function buildWaypoints(longitudes) {
  return longitudes.map(lon => ({ lat: 9.15, lon }))
}

describe('RouteBoundaryNotice', () => {
  it('names the first leg that crosses a line', () => {
    renderNotice(<RouteBoundaryNotice waypoints={buildWaypoints([79.3, 79.5, 79.6, 79.3])} />)

    expect(screen.getByText('The route crosses the Sri Lanka sea boundary between points 2 and 3.')).toBeVisible()
  })

  it('renders nothing for a route that stops before the line', () => {
    renderNotice(<RouteBoundaryNotice waypoints={buildWaypoints([79.3, 79.5])} />)

    expect(screen.toJSON()).toBeNull()
  })
})

describe('ZoneBoundaryNotice', () => {
  it('warns of a zone beyond a line', () => {
    renderNotice(<ZoneBoundaryNotice geometry={{ type: 'Point', coordinates: [79.6, 9.15] }} />)

    expect(screen.getByText(/beyond the Sri Lanka sea boundary/)).toBeVisible()
  })

  it('renders nothing for a zone before the line', () => {
    renderNotice(<ZoneBoundaryNotice geometry={{ type: 'Point', coordinates: [79.5, 9.15] }} />)

    expect(screen.toJSON()).toBeNull()
  })
})

describe('BoundaryCoverageNotice', () => {
  it.each([
    ['gujarat', /no sea boundary with Pakistan\./],
    ['andaman', /no sea boundary with Myanmar, Thailand, Indonesia\./],
    ['south-tamil-nadu', /only while this app is open on the screen and location is on/]
  ])('states the limit in %s', (regionId, expectedText) => {
    renderNotice(<BoundaryCoverageNotice regionId={regionId} />)

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('renders nothing in Goa', () => {
    renderNotice(<BoundaryCoverageNotice regionId="goa" />)

    expect(screen.toJSON()).toBeNull()
  })
})
