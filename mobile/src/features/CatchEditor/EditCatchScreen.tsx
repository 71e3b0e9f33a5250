import { RecordNotFoundScreen } from '@features/RecordKeeping/RecordNotFoundScreen'
import { useRetainedRecord } from '@features/RecordKeeping/useRetainedRecord'
import { useRecord } from '@hooks/useRecords'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CatchEditor } from './CatchEditor'
import { buildStoredCatchValues } from './catchForm'

export function EditCatchScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const catchRecord = useRetainedRecord(id, useRecord('catches', id))
  if (!catchRecord) return <RecordNotFoundScreen title={t('records.catchEditor.editTitle')} collection="catches" />

  return <CatchEditor key={id} storedId={id} defaultValues={buildStoredCatchValues(catchRecord)} />
}
