import { Notice } from '@components/States/Notice'
import { SkeletonBlock } from '@components/States/Skeleton'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TicketRow } from './TicketRow'
import type { TicketsResult } from './useTickets'

type TicketListProps = Pick<TicketsResult, 'tickets' | 'requestState'> & { onRetry: () => void }

export function TicketList({ tickets, requestState, onRetry }: TicketListProps): ReactNode {
  const { t } = useTranslation()

  if (tickets?.length === 0) return <Notice tone="neutral" icon={Inbox} message={t('support.noTickets')} />
  if (tickets) return tickets.map(ticket => <TicketRow key={ticket.id} ticket={ticket} />)
  if (requestState === 'fetching') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <SkeletonBlock height={96} />
      </View>
    )
  }

  const action = { label: t('common.tryAgain'), onPress: onRetry }

  return <Notice tone="neutral" icon={CloudOff} message={t('support.ticketsUnavailable')} action={action} />
}
