import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { EmptyState } from '@components/States/EmptyState'
import { FailureNotice } from '@components/States/FailureNotice'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useSubmission } from '@hooks/useSubmission'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function LocationStep({ saveProfile }: { saveProfile: () => Promise<void> }): ReactNode {
  const { t } = useTranslation()
  const { requestAccess } = useLocationAccess()
  const { submit, isSubmitting, error } = useSubmission(async (isLocationRequested: boolean) => {
    if (isLocationRequested) await requestAccess()
    await saveProfile()
  })

  return (
    <>
      <EmptyState icon={LocateFixed} title={t('profile.location.title')} message={t('profile.location.text')} />
      <FailureNotice error={error} isFullWidth />
      <ActionBar>
        <Button
          variant="secondary"
          label={t('profile.location.skip')}
          isDisabled={isSubmitting}
          onPress={() => submit(false)}
        />
        <Button label={t('profile.location.allow')} isBusy={isSubmitting} onPress={() => submit(true)} />
      </ActionBar>
    </>
  )
}
