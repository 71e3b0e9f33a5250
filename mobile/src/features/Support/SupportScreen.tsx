import {
  MAX_TICKET_MESSAGE_LENGTH,
  TICKET_CATEGORIES,
  type TicketInput,
  ticketInputSchema
} from '@chakara/domain/support/ticket'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { FormLayout } from '@components/Form/FormLayout'
import { FormTextField } from '@components/Form/FormTextField'
import { SelectField } from '@components/Form/SelectField'
import { ActionBar } from '@components/Layout/ActionBar'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { FailureNotice } from '@components/States/FailureNotice'
import { Notice } from '@components/States/Notice'
import { StaleDataBar } from '@components/States/StaleDataBar'
import { zodResolver } from '@hookform/resolvers/zod'
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation'
import { useSession } from '@hooks/useSession'
import { useSubmission } from '@hooks/useSubmission'
import { playSaveHaptic } from '@infrastructure/haptics'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactNode, useState } from 'react'
import { useController, useForm, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { TicketList } from './TicketList'
import { useTickets } from './useTickets'

// Deletion has its own screen, which asks for confirmation.
const FORM_CATEGORIES = TICKET_CATEGORIES.filter(category => category !== 'deletion')
const DEFAULT_VALUES: TicketInput = { category: 'problem', message: '' }

export function SupportScreen(): ReactNode {
  const { t } = useTranslation()
  const { email } = useSession()
  const { tickets, receivedAt, requestState, refresh, createTicket } = useTickets()
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(ticketInputSchema),
    defaultValues: DEFAULT_VALUES
  })
  const { submitCount } = useFormState({ control })
  const category = useController({ control, name: 'category' }).field
  const hasMessage = useWatch({ control, name: 'message' }).trim() !== ''
  const [wasSent, setWasSent] = useState(false)
  const { submit, isSubmitting, error } = useSubmission(async (input: TicketInput) => {
    await createTicket(input)
    playSaveHaptic()
    Keyboard.dismiss()
    reset()
    setWasSent(true)
  })
  useDiscardConfirmation(hasMessage)

  const footer = (
    <>
      <FailureNotice error={error} isFullWidth />
      {wasSent && !hasMessage && submitCount === 0 && (
        <Notice tone="primary" icon={CircleCheck} message={t('support.received')} isFullWidth isAnnounced />
      )}
      <ActionBar>
        <Button label={t('support.send')} isBusy={isSubmitting} onPress={handleSubmit(submit)} />
      </ActionBar>
    </>
  )

  return (
    <Screen>
      <ScreenHeader title={t('support.title')} />
      <StaleDataBar requestState={requestState} updatedAt={receivedAt} />
      <FormLayout submitCount={submitCount} footer={footer}>
        <AppText color="textMuted">{t('support.intro', { email })}</AppText>
        <SelectField
          label={t('support.category')}
          options={FORM_CATEGORIES.map(value => ({ value, label: t(`support.categories.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
        <FormTextField
          control={control}
          name="message"
          label={t('support.message')}
          errorText={t('support.messageError', { maxLength: MAX_TICKET_MESSAGE_LENGTH })}
          multiline
          contextMenuHidden={false}
          readOnly={isSubmitting}
        />
        <AppText variant="heading" role="heading">
          {t('support.tickets')}
        </AppText>
        <TicketList tickets={tickets} requestState={requestState} onRetry={refresh} />
      </FormLayout>
    </Screen>
  )
}
