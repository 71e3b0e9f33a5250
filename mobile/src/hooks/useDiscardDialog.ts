import { useTranslation } from 'react-i18next'

import { useAppServices } from './useAppServices'

/** Returns the function that asks "Leave without saving?" and resolves to true when the user confirms. */
export function useDiscardDialog(): () => Promise<boolean> {
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()

  return () =>
    requestConfirmation({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      isDestructive: true
    })
}
