import { AppText } from '@components/Elements/AppText'
import { SectionHeading } from '@components/Layout/SectionHeading'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import type { ReactNode } from 'react'

/** A section heading with the total weight of its rows. */
export function WeightHeading({ title, weightKg }: { title: string; weightKg: number }): ReactNode {
  const { formatWeight } = useMeasurementFormat()

  return (
    <SectionHeading title={title}>
      <AppText variant="small" color="textMuted" isBold>
        {formatWeight(weightKg).text}
      </AppText>
    </SectionHeading>
  )
}
