import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppServices } from './useAppServices'

/** Asks before the user leaves a changed form. After saving or deleting, call `allowLeaving` and then navigate. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      isDestructive: true
    })
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return {
    allowLeaving() {
      isLeavingAllowed.current = true
    }
  }
}
