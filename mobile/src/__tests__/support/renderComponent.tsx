import { DAY_COLORS } from '@constants/colors'
import { TYPEFACES } from '@constants/typefaces'
import { AppearanceContext } from '@hooks/useAppearance'
import { AppServicesContext } from '@hooks/useAppServices'
import { createAppServices } from '@stores/appServices'
import { render } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { createFakeDevice } from './fakeDevice'
import { TEST_TIME } from './fixtures'

/** Renders a shared component without the router, at `TEST_TIME`, on a phone with a bottom inset of 34 dp. */
export function renderComponent(element, { typeface = TYPEFACES.en, fontScale = 1 } = {}) {
  jest.useFakeTimers({ now: TEST_TIME })
  const services = createAppServices(createFakeDevice({}).dependencies)

  const wrapper = ({ children }) => (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <AppearanceContext value={{ isNight: false, colors: DAY_COLORS, typeface, fontScale }}>
          <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>{children}</SafeAreaInsetsContext>
        </AppearanceContext>
      </I18nextProvider>
    </AppServicesContext>
  )

  render(element, { wrapper })
}
