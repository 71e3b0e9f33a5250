import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { ExplanationItem } from '@components/Layout/ExplanationItem'
import { FailureNotice } from '@components/States/FailureNotice'
import { SPACING } from '@constants/layout'
import { useAppServices } from '@hooks/useAppServices'
import { useSubmission } from '@hooks/useSubmission'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import type { TicketsResult } from './useTickets'

const TOPICS = [
  { topic: 'scope', icon: Trash, tone: 'danger' },
  { topic: 'timing', icon: CalendarClock, tone: 'neutral' },
  { topic: 'alternative', icon: EyeOff, tone: 'neutral' }
] as const

export function DeletionForm({ createTicket }: Pick<TicketsResult, 'createTicket'>): ReactNode {
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()
  const { submit, isSubmitting, error } = useSubmission(createTicket)

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('support.deletion.confirmTitle'),
      message: t('support.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    })
    if (isConfirmed) submit({ category: 'deletion', message: t('support.deletion.ticketMessage') })
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {TOPICS.map(({ topic, icon, tone }) => (
          <ExplanationItem
            key={topic}
            icon={icon}
            tone={tone}
            title={t(`support.deletion.${topic}Title`)}
            text={t(`support.deletion.${topic}Text`)}
          />
        ))}
      </ScrollView>
      <FailureNotice error={error} isFullWidth />
      <ActionBar>
        <Button
          variant="danger"
          icon={Trash}
          label={t('support.deletion.submit')}
          isBusy={isSubmitting}
          onPress={confirmDeletion}
        />
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg }
})
