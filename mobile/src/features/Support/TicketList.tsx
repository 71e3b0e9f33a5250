import { AppText } from '@components/Elements/AppText'
import { ListRow } from '@components/Layout/ListRow'
import { Notice } from '@components/States/Notice'
import { SkeletonBlock } from '@components/States/Skeleton'
import { SPACING } from '@constants/layout'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TicketRow } from './TicketRow'
import type { TicketsResult } from './useTickets'

type TicketListProps = Pick<TicketsResult, 'tickets' | 'requestState'> & { onRetry: () => void }

export function TicketList({ tickets, requestState, onRetry }: TicketListProps): ReactNode {
  const { t } = useTranslation()

  if (tickets?.length === 0) return <AppText color="textMuted">{t('support.noTickets')}</AppText>
  if (tickets) return tickets.map(ticket => <TicketRow key={ticket.id} ticket={ticket} />)
  if (requestState === 'fetching') {
    return (
      <ListRow variant="card" accessible role="progressbar" aria-label={t('common.loading')}>
        <View style={styles.skeleton}>
          <SkeletonBlock height={18} width="50%" />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} width="30%" />
        </View>
      </ListRow>
    )
  }

  const action = { label: t('common.tryAgain'), onPress: onRetry }

  return <Notice tone="neutral" icon={CloudOff} message={t('support.ticketsUnavailable')} action={action} />
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm }
})
