import type { SupportTicket } from '@chakara/domain/support/ticket'
import { AppText } from '@components/Elements/AppText'
import { Badge } from '@components/Elements/Badge'
import { ListRow } from '@components/Layout/ListRow'
import { SPACING } from '@constants/layout'
import { useTimeFormat } from '@hooks/useTimeFormat'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const STATUS_BADGES = { open: { tone: 'primary', icon: Clock }, closed: { tone: 'neutral', icon: Check } } as const

export function TicketRow({ ticket }: { ticket: SupportTicket }): ReactNode {
  const { t } = useTranslation()
  const { formatDateTime } = useTimeFormat()

  return (
    <ListRow variant="card" accessible>
      <View style={styles.titleRow}>
        <AppText isBold>{t(`support.categories.${ticket.category}`)}</AppText>
        <Badge label={t(`support.status.${ticket.status}`)} {...STATUS_BADGES[ticket.status]} />
      </View>
      <AppText variant="small" style={styles.message}>
        {ticket.message}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatDateTime(ticket.createdAt)}
      </AppText>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  message: { marginVertical: SPACING.xs },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between'
  }
})
