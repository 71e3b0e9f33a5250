import { RESEND_INTERVAL_SECONDS } from '@chakara/domain/account/signIn'
import { SECOND_MS } from '@chakara/domain/time/durations'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { FailureNotice } from '@components/States/FailureNotice'
import { Notice } from '@components/States/Notice'
import { useCurrentTime } from '@hooks/useCurrentTime'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCodeRequest } from './useCodeRequest'

export function ResendControl({ email }: { email: string }): ReactNode {
  const { t } = useTranslation()
  const currentTime = useCurrentTime(SECOND_MS)
  const [latestCode, setLatestCode] = useState({ sentAt: currentTime, isResent: false })
  const codeRequest = useCodeRequest(() => setLatestCode({ sentAt: Date.now(), isResent: true }))
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - latestCode.sentAt) / SECOND_MS))

  if (elapsedSeconds < RESEND_INTERVAL_SECONDS) {
    return (
      <>
        {latestCode.isResent && (
          <Notice tone="primary" icon={MailCheck} message={t('signIn.code.resent')} isAnnounced />
        )}
        <AppText variant="small" color="textMuted" align="center">
          {t('signIn.code.resendCountdown', { seconds: RESEND_INTERVAL_SECONDS - elapsedSeconds })}
        </AppText>
      </>
    )
  }

  return (
    <>
      <FailureNotice error={codeRequest.error} />
      <Button
        variant="link"
        label={t('signIn.code.resend')}
        isBusy={codeRequest.isSubmitting}
        onPress={() => codeRequest.submit(email)}
      />
    </>
  )
}
