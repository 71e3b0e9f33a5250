import { RecordNotFoundScreen } from '@features/Records/RecordNotFoundScreen'
import { useOpenedRecord } from '@features/Records/useOpenedRecord'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { VesselEditor } from './VesselEditor'

export function EditVesselScreen(): ReactNode {
  const { t } = useTranslation()
  const vessel = useOpenedRecord('vessels', useLocalSearchParams<{ id: string }>().id)
  if (!vessel) return <RecordNotFoundScreen title={t('records.vesselEditor.editTitle')} collection="vessels" />

  return <VesselEditor key={vessel.id} vessel={vessel} />
}
