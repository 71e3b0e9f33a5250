import { useAppServices } from '@hooks/useAppServices'
import { getErrorCode } from '@infrastructure/api/apiErrors'

import { type Submission, useSubmission } from '@hooks/useSubmission'

export function useCodeRequest(onSent: (email: string) => void): Submission<string> {
  const { publicApi, i18n } = useAppServices()

  return useSubmission(async (email: string) => {
    await publicApi.post('/auth/request-code', { email, language: i18n.language }).catch((error: unknown) => {
      // The server sent a code less than a minute ago, for example when its previous response was lost.
      if (getErrorCode(error) !== 'resend_too_soon') throw error
    })
    onSent(email)
  })
}
