import type { Collection, InputByCollection } from '@chakara/domain/records/collections'
import { useAppServices } from '@hooks/useAppServices'
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation'
import { useGoBack } from '@hooks/useGoBack'
import { useSession } from '@hooks/useSession'
import { playSaveHaptic } from '@infrastructure/haptics'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isSaveRedundant } from './redundantSave'

/** Both actions write to the phone's storage and then close the editor. */
type RecordEditor<Input> = {
  saveRecord: (input: Input) => void
  confirmDeletion: (title: string, message: string) => Promise<void>
  hasWriteFailed: boolean
}

/** `storedId` is `undefined` for a new record. */
export function useRecordEditor<Name extends Collection>(
  collection: Name,
  storedId: string | undefined,
  hasUnsavedChanges: boolean
): RecordEditor<InputByCollection[Name]> {
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()
  const { syncEngine } = useSession()
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges)
  const goBack = useGoBack()
  const [id] = useState(() => storedId ?? randomUUID())
  const [hasWriteFailed, setHasWriteFailed] = useState(false)
  const isClosing = useRef(false)

  function commitEdit(writeEdit: () => void): void {
    // The buttons still receive presses during the closing animation.
    if (isClosing.current) return

    try {
      writeEdit()
    } catch {
      setHasWriteFailed(true)

      return
    }
    isClosing.current = true
    playSaveHaptic()
    allowLeaving()
    goBack()
  }

  return {
    hasWriteFailed,
    saveRecord(input) {
      commitEdit(() => {
        if (!isSaveRedundant(syncEngine, collection, id, hasUnsavedChanges))
          syncEngine.saveRecord(collection, id, input)
      })
    },
    async confirmDeletion(title, message) {
      const isConfirmed = await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true
      })
      if (isConfirmed) commitEdit(() => syncEngine.deleteRecord(collection, id))
    }
  }
}
