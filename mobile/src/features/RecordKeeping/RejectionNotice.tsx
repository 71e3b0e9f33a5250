import type { Collection } from '@chakara/domain/records/collections'
import { Notice } from '@components/States/Notice'
import { useSyncEngineValue } from '@hooks/useRecords'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type RejectionNoticeProps = {
  collection: Collection
  id: string
  /** The form's labels by the names of the record's fields. */
  fieldLabels: Record<string, string>
}

/** States why the server rejected the record, and otherwise renders nothing. */
export function RejectionNotice({ collection, id, fieldLabels }: RejectionNoticeProps): ReactNode {
  const { t } = useTranslation()
  const rejection = useSyncEngineValue(syncEngine => syncEngine.getRejection(collection, id))
  if (!rejection) return null

  const field = fieldLabels[rejection.field]
  const message = field
    ? t(`recordKeeping.rejection.${rejection.code}`, { field })
    : t('recordKeeping.rejection.unknownField')

  return <Notice tone="danger" icon={CircleAlert} message={message} />
}
