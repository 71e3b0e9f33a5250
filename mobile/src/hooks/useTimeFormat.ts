import { createTimeFormat, type TimeFormat } from '@locales/timeFormat'
import { useTranslation } from 'react-i18next'

export function useTimeFormat(): TimeFormat {
  return createTimeFormat(useTranslation().t)
}
