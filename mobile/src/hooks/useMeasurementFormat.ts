import { createMeasurementFormat, type MeasurementFormat } from '@locales/measurementFormat'
import { useTranslation } from 'react-i18next'

import { useProfile } from './useProfile'

export function useMeasurementFormat(): MeasurementFormat {
  return createMeasurementFormat(useTranslation().t, useProfile().units)
}
