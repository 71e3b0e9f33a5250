import type { CatchTotals } from '@chakara/domain/catches/totals'
import { AppText } from '@components/Elements/AppText'
import { Figure } from '@components/Elements/Figure'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { useSpeciesFormat } from '@features/RecordKeeping/useSpeciesFormat'
import { createStyleHook } from '@hooks/useAppearance'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { formatNumber } from '@locales/measurementFormat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { WeightHeading } from './WeightHeading'

function formatShare(share: number): string {
  return share < 0.01 ? '<1%' : `${formatNumber(share * 100, 0)}%`
}

/** Renders nothing for a period without catches. */
export function SpeciesTotals({ periodName, totals }: { periodName: string; totals: CatchTotals }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const formatSpecies = useSpeciesFormat()
  const { formatWeight } = useMeasurementFormat()
  if (totals.speciesTotals.length === 0) return null

  return (
    <>
      <WeightHeading title={t('records.totals.bySpecies', { period: periodName })} weightKg={totals.weightKg} />
      {totals.speciesTotals.map(({ species, weightKg, share }) => (
        <ListRow key={species} accessible role="listitem">
          <View style={styles.line}>
            <AppText isBold style={styles.species}>
              {formatSpecies(species)}
            </AppText>
            <AppText variant="small" color="textMuted">
              {formatShare(share)}
            </AppText>
            <Figure measurement={formatWeight(weightKg)} size="heading" style={styles.weight} />
          </View>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${share * 100}%` }]} />
          </View>
        </ListRow>
      ))}
    </>
  )
}

const useStyles = createStyleHook(colors => ({
  fill: { backgroundColor: colors.primary, borderRadius: 2, height: 6, minWidth: 2 },
  line: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  species: { maxWidth: '100%' },
  track: { backgroundColor: colors.inputFill, borderRadius: 2, marginVertical: SPACING.xs },
  weight: { marginLeft: 'auto' }
}))
