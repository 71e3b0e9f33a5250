import type { WeatherConditions, WeatherSymbol } from '@chakara/domain/weather/forecast'
import { classifyWaves, isStrongWind } from '@chakara/domain/weather/thresholds'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { formatNumber, MISSING_VALUE, NO_BREAK_SPACE } from '@locales/measurementFormat'
import { useTranslation } from 'react-i18next'

type WeatherFormat = {
  formatSymbol: (symbol: WeatherSymbol | null) => string
  /** "from WNW" or "towards SSE" */
  formatFlow: (directionDeg: number | null, convention: 'from' | 'towards') => string
  /** "Gusts 56", "Waves 1.8 m", "6.4 mm" and "1007 hPa". */
  listSecondaryValues: (conditions: WeatherConditions) => string[]
  /** Every value with its name, for screen readers. */
  describeConditions: (conditions: WeatherConditions) => string
}

/** "0", "6.4" or "18" */
export function formatPrecipitation(precipitationMm: number | null): string {
  return formatNumber(precipitationMm, precipitationMm && precipitationMm < 10 ? 1 : 0)
}

export function useWeatherFormat(): WeatherFormat {
  const { t } = useTranslation()
  const { formatSpeed, formatMetres, formatCompassPoint } = useMeasurementFormat()

  // These two keep the unit after a dash, because no word beside them names the value.
  const formatPressure = (pressureHpa: number | null): string =>
    `${formatNumber(pressureHpa, 0)}${NO_BREAK_SPACE}${t('weather.unit.hectopascals')}`
  const formatRain = (precipitationMm: number | null): string =>
    `${formatPrecipitation(precipitationMm)}${NO_BREAK_SPACE}${t('weather.unit.millimetres')}`
  const formatWaves = (heightM: number | null): string =>
    t('weather.value.waves', { height: formatMetres(heightM, 1).text })
  const formatSymbol = (symbol: WeatherSymbol | null): string =>
    symbol ? t(`weather.symbol.${symbol}`) : MISSING_VALUE

  function formatFlow(directionDeg: number | null, convention: 'from' | 'towards'): string {
    if (directionDeg === null) return MISSING_VALUE

    return t(`weather.value.${convention}`, { direction: formatCompassPoint(directionDeg) })
  }

  return {
    formatSymbol,
    formatFlow,
    listSecondaryValues: conditions => [
      t('weather.value.gusts', { speed: formatSpeed(conditions.gustSpeedMps).value }),
      formatWaves(conditions.waveHeightM),
      formatRain(conditions.precipitationMm),
      formatPressure(conditions.pressureHpa)
    ],
    describeConditions(conditions) {
      const waveHazard = classifyWaves(conditions.waveHeightM)
      const phrases = [
        isStrongWind(conditions.windSpeedMps) && t('safety.hazard.strongWind'),
        waveHazard && t(`safety.hazard.${waveHazard}`),
        formatSymbol(conditions.symbol),
        t('weather.value.wind', { speed: formatSpeed(conditions.windSpeedMps).text }),
        formatFlow(conditions.windDirDeg, 'from'),
        t('weather.value.gusts', { speed: formatSpeed(conditions.gustSpeedMps).text }),
        formatWaves(conditions.waveHeightM),
        t('weather.value.rain', { amount: formatRain(conditions.precipitationMm) }),
        formatPressure(conditions.pressureHpa)
      ]

      return phrases.filter(Boolean).join(', ')
    }
  }
}
