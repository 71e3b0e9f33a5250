import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

// Attributions keep their licensors' wording in every language.
const WEATHER_ATTRIBUTION = 'Weather data by Open-Meteo.com (CC BY 4.0).'
const TIDE_ATTRIBUTION = 'TICON-4, Hart-Davis, Dettmering and Seitz, 2025 (CC BY 4.0)'
const CHART_ATTRIBUTION =
  '© OpenStreetMap contributors (ODbL). Places: GeoNames (CC BY 4.0). Depths: NOAA ETOPO5. Made with Natural Earth. Not for navigation.'
const FONT_AND_ICON_ATTRIBUTION =
  '© The Anek Project Authors, © The Noto Project Authors (SIL OFL 1.1).\n© Lucide Icons and Contributors (ISC).\n© Cole Bemis (MIT).'

export function DataCredits(): ReactNode {
  const { t } = useTranslation()
  const credits = [
    { title: t('settings.credits.advisories'), text: t('settings.credits.advisoriesText') },
    { title: t('settings.credits.weather'), text: WEATHER_ATTRIBUTION },
    { title: t('settings.credits.tides'), text: t('settings.credits.tidesText', { source: TIDE_ATTRIBUTION }) },
    { title: t('chart.label'), text: CHART_ATTRIBUTION },
    { title: t('settings.credits.boundaries'), text: t('settings.credits.boundariesText') },
    { title: t('settings.credits.fontsAndIcons'), text: FONT_AND_ICON_ATTRIBUTION }
  ]

  return credits.map(({ title, text }) => (
    <ListRow key={title} accessible>
      <AppText isBold>{title}</AppText>
      <AppText variant="small" color="textMuted">
        {text}
      </AppText>
    </ListRow>
  ))
}
