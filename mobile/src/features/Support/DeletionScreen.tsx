import { DAY_MS } from '@chakara/domain/time/durations'
import { toEpochMs } from '@chakara/domain/time/ist'
import { Button } from '@components/Buttons/Button'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { EmptyState } from '@components/States/EmptyState'
import { useTimeFormat } from '@hooks/useTimeFormat'
import { useRouter } from 'expo-router'
import MailCheck from 'lucide-react-native/icons/mail-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DeletionForm } from './DeletionForm'
import { useTickets } from './useTickets'

const DELETION_PERIOD_MS = 30 * DAY_MS

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation()
  const router = useRouter()
  const { formatDayAndMonth } = useTimeFormat()
  const { openDeletionTicket, createTicket } = useTickets()
  const dueDate = openDeletionTicket && formatDayAndMonth(toEpochMs(openDeletionTicket.createdAt) + DELETION_PERIOD_MS)

  return (
    <Screen>
      <ScreenHeader title={t('support.deletion.title')} />
      {dueDate ? (
        <EmptyState
          icon={MailCheck}
          title={t('support.received')}
          message={t('support.deletion.receivedText', { date: dueDate })}
        >
          <Button
            variant="secondary"
            label={t('support.deletion.contact')}
            onPress={() => router.navigate('/settings/support')}
          />
        </EmptyState>
      ) : (
        <DeletionForm createTicket={createTicket} />
      )}
    </Screen>
  )
}
