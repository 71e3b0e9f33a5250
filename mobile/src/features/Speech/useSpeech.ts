import { speakText } from '@infrastructure/speech'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

export type Speaker = {
  /** Speaks in the app's language. Resolves when the speech ends, to false when the phone has no voice for it. */
  speak: (text: string) => Promise<boolean>
  isSpeaking: boolean
}

export function useSpeech(): Speaker {
  const { i18n } = useTranslation()
  const [isSpeaking, setIsSpeaking] = useState(false)

  async function speak(text: string): Promise<boolean> {
    setIsSpeaking(true)
    const hasVoice = await speakText(text, i18n.language)
    setIsSpeaking(false)

    return hasVoice
  }

  return { speak, isSpeaking }
}
