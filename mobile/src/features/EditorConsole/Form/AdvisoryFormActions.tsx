import type { Advisory, AdvisoryInput } from '@chakara/domain/advisories/advisory'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { FailureNotice } from '@components/States/FailureNotice'
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation'
import { useSession } from '@hooks/useSession'
import { useSubmission } from '@hooks/useSubmission'
import { randomUUID } from 'expo-crypto'
import { useRouter } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { createAdvisory, publishAdvisories, updateAdvisory } from '../editorApi'
import { PublicationSheet } from '../Publishing/PublicationSheet'
import { useWithdrawal } from '../Publishing/useWithdrawal'
import { useActionResult } from '../useActionResult'
import type { AdvisoryFormApi } from './formTypes'

type AdvisoryFormActionsProps = { form: AdvisoryFormApi; advisory: Advisory | null }

export function AdvisoryFormActions({ form, advisory }: AdvisoryFormActionsProps): ReactNode {
  const { control, handleSubmit } = form
  const { t } = useTranslation()
  const router = useRouter()
  const session = useSession()
  const { reportResult } = useActionResult()
  const { allowLeaving } = useDiscardConfirmation(useFormState({ control }).isDirty)
  const [advisoryId] = useState(() => advisory?.id ?? randomUUID())
  const [pendingInput, setPendingInput] = useState<AdvisoryInput | null>(null)
  const status = advisory?.status ?? 'draft'

  function saveAdvisory(input: AdvisoryInput): Promise<Advisory> {
    return advisory ? updateAdvisory(session, advisoryId, input) : createAdvisory(session, advisoryId, input)
  }

  function returnToList(): void {
    setPendingInput(null)
    allowLeaving()
    router.dismissTo('/editor')
  }

  function openPublicationSheet(input: AdvisoryInput): void {
    Keyboard.dismiss()
    setPendingInput(input)
  }

  async function publishInput(input: AdvisoryInput, superseded: Advisory[]): Promise<void> {
    await publishAdvisories(session, [await saveAdvisory(input)], superseded)
    returnToList()
  }

  const withdrawal = useWithdrawal(returnToList)
  const saving = useSubmission(async (input: AdvisoryInput) => {
    await saveAdvisory(input)
    reportResult(t('editorConsole.result.saved'))
    returnToList()
  })

  return (
    <>
      <FailureNotice isFullWidth error={saving.error ?? withdrawal.error} />
      <ActionBar>
        {advisory?.status === 'published' && (
          <Button
            variant="danger"
            label={t('editorConsole.withdraw')}
            isBusy={withdrawal.isSubmitting}
            isDisabled={saving.isSubmitting}
            onPress={() => withdrawal.submit([advisory])}
          />
        )}
        <Button
          variant={status === 'published' ? 'primary' : 'secondary'}
          label={t(status === 'draft' ? 'editorConsole.form.saveDraft' : 'common.save')}
          isBusy={saving.isSubmitting}
          isDisabled={withdrawal.isSubmitting}
          onPress={handleSubmit(saving.submit)}
        />
        {status !== 'published' && (
          <Button
            label={t('editorConsole.publish')}
            isDisabled={saving.isSubmitting}
            onPress={handleSubmit(openPublicationSheet)}
          />
        )}
      </ActionBar>
      {pendingInput && (
        <PublicationSheet
          // One zone usually adds to the published day instead of replacing it.
          isReplacementDefault={false}
          advisories={[{ ...pendingInput, id: advisoryId }]}
          onPublish={superseded => publishInput(pendingInput, superseded)}
          onClose={() => setPendingInput(null)}
        />
      )}
    </>
  )
}
