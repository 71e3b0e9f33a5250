import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { joinFacts } from '@features/Advisories/factText'
import { useAgeSubtitle } from '@hooks/useAgeSubtitle'
import { useForecast } from '@hooks/useForecast'
import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinX from 'lucide-react-native/icons/map-pin-x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LocationSheet } from './LocationSheet'
import { useSelectedLocation } from './useSelectedLocation'
import { WeatherContent } from './WeatherContent'

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation()
  const { location, isZoneMissing, isPositionPending, selectLocation } = useSelectedLocation()
  const result = useForecast(location.position)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const subtitle = joinFacts([location.name, useAgeSubtitle(result)])
  const openSheet = (): void => setIsSheetOpen(true)

  return (
    <Screen>
      <ScreenHeader title={t('weather.title')} subtitle={isZoneMissing ? undefined : subtitle}>
        <IconButton icon={MapPin} label={t('weather.location.choose')} onPress={openSheet} />
      </ScreenHeader>
      {isZoneMissing ? (
        <EmptyState icon={MapPinX} title={t('weather.unavailable.zoneTitle')} message={t('weather.unavailable.zone')}>
          <Button label={t('weather.location.chooseAnother')} onPress={openSheet} />
        </EmptyState>
      ) : (
        <WeatherContent
          location={location}
          result={result}
          isPositionPending={isPositionPending}
          onChooseLocation={openSheet}
        />
      )}
      <DisclaimerFooter />
      {isSheetOpen && (
        <LocationSheet selectedId={location.id} onSelect={selectLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  )
}
