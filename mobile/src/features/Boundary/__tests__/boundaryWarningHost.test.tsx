import { AppServicesContext } from '@hooks/useAppServices'
import { SessionContext } from '@hooks/useSession'
import { render, screen, within } from '@testing-library/react-native'
import { renderApp } from '@testSupport/renderApp'
import { pressControl } from '@testSupport/userActions'
import { I18nextProvider } from 'react-i18next'
import { Modal } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { BoundaryWarningHost } from '../BoundaryWarningHost'

jest.mock('@infrastructure/speech')

/** Replaces the routes with `Child`, and moves the boat from 20 km to 1.5 km from the Sri Lanka line. */
async function approachBoundary(Child) {
  const app = await renderApp('/settings', { isLocationAllowed: true })
  screen.unmount()
  render(
    <AppServicesContext value={app.services}>
      <SessionContext value={app.getSession()}>
        <I18nextProvider i18n={app.services.i18n}>
          <SafeAreaInsetsContext value={{ top: 44, right: 0, bottom: 0, left: 0 }}>
            <BoundaryWarningHost>
              <Child />
            </BoundaryWarningHost>
          </SafeAreaInsetsContext>
        </I18nextProvider>
      </SessionContext>
    </AppServicesContext>
  )
  for (const lon of [79.35, 79.46, 79.52]) await app.location.sendReading({ lat: 9.15, lon })
}

describe('BoundaryWarningHost', () => {
  it('renders its children once while a warning appears and changes', async () => {
    const Child = jest.fn(function InsetConsumer() {
      useSafeAreaInsets()

      return null
    })

    await approachBoundary(Child)

    expect(screen.getByRole('alert')).toHaveTextContent(/^Danger!/)
    expect(Child).toHaveBeenCalledTimes(1)
  })

  it.each(['Add point', 'Draw on the map'])('repeats the banner in the modal of "%s"', async buttonName => {
    const app = await renderApp('/trip/new', { isLocationAllowed: true })
    await pressControl(buttonName)

    await app.location.sendReading({ lat: 9.15, lon: 79.52 })

    expect(within(screen.UNSAFE_getByType(Modal)).getByRole('alert')).toHaveTextContent(/^Danger!/)
  })

  it('overlaps the top inset of the screen below the banner', async () => {
    await approachBoundary(() => null)

    const [banner] = screen.toJSON().children
    expect(banner.props.style).toContainEqual({ marginBottom: -44, paddingTop: 52 })
  })
})
