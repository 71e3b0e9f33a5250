import type { SignInResult } from '@chakara/domain/account/profile'
import { emailSchema, normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@chakara/domain/account/signIn'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { FormLayout } from '@components/Form/FormLayout'
import { TextField } from '@components/Form/TextField'
import { ActionBar } from '@components/Layout/ActionBar'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { FailureNotice } from '@components/States/FailureNotice'
import { SeaIllustration } from '@components/States/SeaIllustration'
import { useAppServices } from '@hooks/useAppServices'
import { useSubmission } from '@hooks/useSubmission'
import { getErrorCode } from '@infrastructure/api/apiErrors'
import { Redirect, useLocalSearchParams } from 'expo-router'
import Mail from 'lucide-react-native/icons/mail'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ResendControl } from './ResendControl'

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation()
  const { publicApi, sessionStore } = useAppServices()
  const [code, setCode] = useState('')
  const [isIncomplete, setIsIncomplete] = useState(false)
  const verification = useSubmission(async (completeCode: string) => {
    const { data } = await publicApi.post<SignInResult>('/auth/verify', { email, code: completeCode })
    sessionStore.getState().startSession(email, data)
  })
  const isRefused = getErrorCode(verification.error) === 'invalid_code'

  function changeCode(text: string): void {
    const newCode = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH)
    setCode(newCode)
    setIsIncomplete(false)
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH) verification.submit(newCode)
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) verification.submit(code)
    else setIsIncomplete(true)
  }

  function getFieldError(): string | undefined {
    if (isIncomplete) return t('signIn.code.incomplete')

    return isRefused ? t('signIn.code.refused') : undefined
  }

  return (
    <Screen>
      <ScreenHeader title={t('signIn.code.title')} />
      <FormLayout
        footer={
          <ActionBar>
            <Button label={t('signIn.code.submit')} isBusy={verification.isSubmitting} onPress={submitCode} />
          </ActionBar>
        }
      >
        <SeaIllustration icon={Mail} />
        <AppText color="textMuted" align="center">
          {t('signIn.code.explanation', { email })}
        </AppText>
        <TextField
          label={t('signIn.code.label')}
          value={code}
          onChangeText={changeCode}
          error={getFieldError()}
          isFigure
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          contextMenuHidden={false}
        />
        {!isRefused && <FailureNotice error={verification.error} />}
        <ResendControl email={email} />
      </FormLayout>
    </Screen>
  )
}

export function CodeScreen(): ReactNode {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data

  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />
}
