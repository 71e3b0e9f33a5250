import type { Advisory } from '@chakara/domain/advisories/advisory'
import { useAppServices } from '@hooks/useAppServices'
import { useSession } from '@hooks/useSession'
import { type Submission, useSubmission } from '@hooks/useSubmission'
import { useTranslation } from 'react-i18next'

import { withdrawAdvisories } from '../editorApi'
import { useActionResult } from '../useActionResult'

/** `submit` asks for confirmation before it sends the request. */
export function useWithdrawal(onWithdrawn: () => void): Submission<Advisory[]> {
  const { t } = useTranslation()
  const session = useSession()
  const { requestConfirmation } = useAppServices()
  const { reportResult } = useActionResult()
  const submission = useSubmission(async (advisories: Advisory[]) => {
    await withdrawAdvisories(session, advisories)
    onWithdrawn()
    reportResult(t('editorConsole.result.withdrawn', { count: advisories.length }))
  })

  async function confirmWithdrawal(advisories: Advisory[]): Promise<void> {
    const hasOnlyDrafts = advisories.every(advisory => advisory.status === 'draft')
    const isConfirmed = await requestConfirmation({
      title: t('editorConsole.withdrawal.title', { count: advisories.length }),
      message: t(hasOnlyDrafts ? 'editorConsole.withdrawal.draftMessage' : 'editorConsole.withdrawal.message'),
      confirmLabel: t('editorConsole.withdraw'),
      cancelLabel: t('common.cancel'),
      isDestructive: true
    })
    if (isConfirmed) submission.submit(advisories)
  }

  return { ...submission, submit: confirmWithdrawal }
}
