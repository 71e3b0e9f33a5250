import { type Advisory, type AdvisoryStatus, MAX_ADVISORY_BATCH_SIZE } from '@chakara/domain/advisories/advisory'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { FailureNotice } from '@components/States/FailureNotice'
import { Notice } from '@components/States/Notice'
import { useSession } from '@hooks/useSession'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { publishAdvisories } from '../editorApi'
import { PublicationSheet } from '../Publishing/PublicationSheet'
import { useWithdrawal } from '../Publishing/useWithdrawal'
import type { Selection } from './useSelection'

type SelectionActionsProps = {
  status: AdvisoryStatus
  selection: Selection
  isPreviewOpen: boolean
  onPreviewChange: (isOpen: boolean) => void
}

export function SelectionActions(props: SelectionActionsProps): ReactNode {
  const { status, selection, isPreviewOpen, onPreviewChange } = props
  const { t } = useTranslation()
  const session = useSession()
  // A copy of the selection, so that a reload of the list cannot change what the editor is confirming.
  const [pendingAdvisories, setPendingAdvisories] = useState<Advisory[]>([])

  function finishAction(): void {
    setPendingAdvisories([])
    selection.clearSelection()
    onPreviewChange(false)
  }

  async function publishSelection(superseded: Advisory[]): Promise<void> {
    await publishAdvisories(session, pendingAdvisories, superseded)
    finishAction()
  }

  const withdrawal = useWithdrawal(finishAction)
  const total = selection.advisories.length
  const isOverLimit = total > MAX_ADVISORY_BATCH_SIZE
  const isDisabled = total === 0 || isOverLimit || withdrawal.isSubmitting
  // For drafts, Withdraw is a third button: it has no room for the count, and on a narrow screen it adds a row.
  const hasWithdrawButton = status === 'published' || (status === 'draft' && total > 0 && !isPreviewOpen)
  const hasWithdrawCount = status === 'published' && total > 0

  return (
    <>
      <FailureNotice isFullWidth error={total > 0 ? withdrawal.error : null} />
      {isOverLimit && (
        <Notice
          isFullWidth
          tone="caution"
          icon={TriangleAlert}
          message={t('editorConsole.list.tooMany', { limit: MAX_ADVISORY_BATCH_SIZE })}
        />
      )}
      <ActionBar>
        <Button
          variant="secondary"
          label={t(isPreviewOpen ? 'editorConsole.list.seeList' : 'editorConsole.list.seeMap')}
          onPress={() => onPreviewChange(!isPreviewOpen)}
        />
        {hasWithdrawButton && (
          <Button
            variant="danger"
            label={t(hasWithdrawCount ? 'editorConsole.list.withdrawSelection' : 'editorConsole.withdraw', { total })}
            isBusy={withdrawal.isSubmitting}
            isDisabled={isDisabled}
            onPress={() => withdrawal.submit(selection.advisories)}
          />
        )}
        {status !== 'published' && (
          <Button
            label={t(total > 0 ? 'editorConsole.list.publishSelection' : 'editorConsole.publish', { total })}
            isDisabled={isDisabled}
            onPress={() => setPendingAdvisories(selection.advisories)}
          />
        )}
      </ActionBar>
      {pendingAdvisories.length > 0 && (
        <PublicationSheet
          isReplacementDefault
          advisories={pendingAdvisories}
          onPublish={publishSelection}
          onClose={() => setPendingAdvisories([])}
        />
      )}
    </>
  )
}
