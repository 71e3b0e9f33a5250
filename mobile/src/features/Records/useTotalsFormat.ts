import { toMonthCalendar } from '@chakara/domain/catches/monthlyTotals'
import { type CatchTotals, findDominantSpecies } from '@chakara/domain/catches/totals'
import { useSpeciesFormat } from '@features/RecordKeeping/useSpeciesFormat'
import { useTranslation } from 'react-i18next'

/** Each `month` is YYYY-MM. */
type TotalsFormat = {
  /** "October 2026" */
  formatMonthAndYear: (month: string) => string
  /** "October so far" */
  formatCurrentMonth: (month: string) => string
  /** "3 trips · mostly Indian mackerel" */
  describeTotals: (totals: CatchTotals) => string
}

export function useTotalsFormat(): TotalsFormat {
  const { t } = useTranslation()
  const formatSpecies = useSpeciesFormat()

  function getMonthName(month: string): string {
    return t('records.totals.monthNames', { returnObjects: true })[toMonthCalendar(month).month()]!
  }

  function describeSpecies(totals: CatchTotals): string {
    const count = totals.speciesTotals.length
    const dominantSpecies = findDominantSpecies(totals)
    if (count === 0) return t('records.totals.noCatches')
    if (dominantSpecies === undefined) return t('records.totals.speciesCount', { count })

    const species = formatSpecies(dominantSpecies)

    return t(count === 1 ? 'records.totals.onlySpecies' : 'records.totals.dominantSpecies', { species })
  }

  return {
    formatMonthAndYear: month =>
      t('records.totals.monthAndYear', { month: getMonthName(month), year: toMonthCalendar(month).year() }),
    formatCurrentMonth: month => t('records.totals.currentMonth', { month: getMonthName(month) }),
    describeTotals: totals =>
      totals.tripCount === 0
        ? describeSpecies(totals)
        : `${t('records.totals.tripCount', { count: totals.tripCount })} · ${describeSpecies(totals)}`
  }
}
