import { RejectionNotice } from '@features/RecordKeeping/RejectionNotice'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function CatchRejectionNotice({ id }: { id: string }): ReactNode {
  const { t } = useTranslation()
  const fieldLabels = {
    tripId: t('records.catchEditor.trip'),
    species: t('records.catchEditor.species'),
    weightKg: t('records.catchEditor.weight'),
    count: t('records.catchEditor.count'),
    caughtAt: t('records.catchEditor.time'),
    lat: t('records.position.label'),
    lon: t('records.position.label'),
    notes: t('records.catchEditor.notes')
  }

  return <RejectionNotice collection="catches" id={id} fieldLabels={fieldLabels} />
}
