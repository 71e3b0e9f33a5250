import { emailSchema } from '@chakara/domain/account/signIn'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { FormTextField } from '@components/Form/FormTextField'
import { Screen } from '@components/Layout/Screen'
import { FailureNotice } from '@components/States/FailureNotice'
import { Notice } from '@components/States/Notice'
import { BUTTON_HEIGHT, SPACING } from '@constants/layout'
import { LanguageButton } from '@features/Language/LanguageButton'
import { zodResolver } from '@hookform/resolvers/zod'
import { createStyleHook } from '@hooks/useAppearance'
import { useAppServices } from '@hooks/useAppServices'
import { useRouter } from 'expo-router'
import Info from 'lucide-react-native/icons/info'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { z } from 'zod'
import { useStore } from 'zustand'

import { useCodeRequest } from './useCodeRequest'
import { WelcomeBanner } from './WelcomeBanner'

const formSchema = z.object({ email: emailSchema })

export function SignInScreen(): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const endReason = useStore(useAppServices().sessionStore, state => state.endReason)
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } })
  const codeRequest = useCodeRequest(email => router.navigate({ pathname: '/sign-in-code', params: { email } }))
  const submitForm = handleSubmit(({ email }) => codeRequest.submit(email))

  return (
    <Screen background="brand" isBottomInsetHandled>
      <KeyboardAwareScrollView
        bottomOffset={2 * BUTTON_HEIGHT}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LanguageButton />
        <WelcomeBanner />
        <View style={[styles.form, { paddingBottom: insets.bottom + SPACING.xl }]}>
          <View>
            <AppText variant="heading" role="heading">
              {t('signIn.title')}
            </AppText>
            <AppText color="textMuted">{t('signIn.explanation')}</AppText>
          </View>
          {endReason && <Notice tone="primary" icon={Info} message={t(`signIn.endReason.${endReason}`)} />}
          <FailureNotice error={codeRequest.error} />
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.email')}
            errorText={t('signIn.emailError')}
            placeholder="name@example.com"
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            contextMenuHidden={false}
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label={t(codeRequest.error ? 'common.tryAgain' : 'signIn.sendCode')}
            isBusy={codeRequest.isSubmitting}
            onPress={submitForm}
          />
          <View style={styles.privacy}>
            <Icon icon={Lock} color="textMuted" size={14} />
            <AppText variant="caption" color="textMuted" style={styles.privacyText}>
              {t('signIn.privacy')}
            </AppText>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  )
}

const useStyles = createStyleHook(colors => ({
  content: { flexGrow: 1 },
  form: { backgroundColor: colors.surface, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  privacy: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center' },
  privacyText: { flexShrink: 1 }
}))
