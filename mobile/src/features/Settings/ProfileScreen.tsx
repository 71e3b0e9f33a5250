import type { ProfileDetails } from '@chakara/domain/account/profile'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { FormLayout } from '@components/Form/FormLayout'
import { ActionBar } from '@components/Layout/ActionBar'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ProfileFields } from '@features/ProfileSetup/ProfileFields'
import { useProfileForm } from '@features/ProfileSetup/useProfileForm'
import { useDiscardConfirmation } from '@hooks/useDiscardConfirmation'
import { useGoBack } from '@hooks/useGoBack'
import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import { playSaveHaptic } from '@infrastructure/haptics'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const { email, profileStore } = useSession()
  const goBack = useGoBack()
  const form = useProfileForm(useProfile())
  const { isDirty, submitCount } = useFormState({ control: form.control })
  const { allowLeaving } = useDiscardConfirmation(isDirty)

  function saveProfile({ displayName, homeRegion, landingCentre }: ProfileDetails): void {
    if (isDirty) profileStore.updateProfile({ displayName, homeRegion, landingCentre })
    playSaveHaptic()
    allowLeaving()
    goBack()
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.profile')} subtitle={email} />
      <FormLayout
        submitCount={submitCount}
        footer={
          <ActionBar>
            <Button label={t('common.save')} onPress={form.handleSubmit(saveProfile)} />
          </ActionBar>
        }
      >
        <ProfileFields form={form} />
        <AppText variant="small" color="textMuted">
          {t('settings.landingCentreHint')}
        </AppText>
      </FormLayout>
    </Screen>
  )
}
