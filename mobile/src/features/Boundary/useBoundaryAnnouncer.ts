import { createSpokenFormat } from '@features/Speech/useSpokenFormat'
import { useProfile } from '@hooks/useProfile'
import { playWarningVibration } from '@infrastructure/haptics'
import { speakText } from '@infrastructure/speech'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'

import { type ActiveWarning, formatSpokenWarning } from './warningText'

const FALLBACK_LANGUAGE = 'en'
const VIBRATION_SECONDS = { caution: 2, alarm: 12, beyond: 12, lost: 2 }

type BoundaryAnnouncer = { announceWarning: (warning: ActiveWarning) => void; announceLostReading: () => void }

/** Each announcement vibrates and speaks, in English when the phone has no voice for the app's language. */
export function useBoundaryAnnouncer(): BoundaryAnnouncer {
  const { t, i18n } = useTranslation()
  const { units } = useProfile()

  async function playAnnouncement(
    vibrationSeconds: number,
    buildText: (translate: TFunction) => string
  ): Promise<void> {
    playWarningVibration(vibrationSeconds)
    const hasVoice = await speakText(buildText(t), i18n.language)
    if (!hasVoice && i18n.language !== FALLBACK_LANGUAGE) {
      await speakText(buildText(i18n.getFixedT(FALLBACK_LANGUAGE)), FALLBACK_LANGUAGE)
    }
  }

  return {
    announceWarning(warning) {
      void playAnnouncement(VIBRATION_SECONDS[warning.level], translate =>
        formatSpokenWarning(translate, createSpokenFormat(translate, units), warning)
      )
    },
    announceLostReading() {
      void playAnnouncement(VIBRATION_SECONDS.lost, translate => translate('boundary.lost'))
    }
  }
}
