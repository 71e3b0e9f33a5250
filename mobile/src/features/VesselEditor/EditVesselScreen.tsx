import { RecordNotFoundScreen } from '@features/RecordKeeping/RecordNotFoundScreen'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { VesselEditor } from './VesselEditor'

export function EditVesselScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const vessel = useRetainedRecord(id, useRecord('vessels', id))
  if (!vessel) return <RecordNotFoundScreen title={t('records.vesselEditor.editTitle')} collection="vessels" />

  return <VesselEditor key={vessel.id} vessel={vessel} />
}
