import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { SPACING } from '@constants/layout'
import { speakText, stopSpeech } from '@infrastructure/speech'
import { useIsFocused } from 'expo-router'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

/** Build `text` with `useSpokenFormat`, because voices misread abbreviations such as "nm" and "WNW". */
export function ReadAloudButton({ text, variant }: { text: string; variant?: 'onBrand' }): ReactNode {
  const { t, i18n } = useTranslation()
  const isFocused = useIsFocused()
  const [state, setState] = useState<'idle' | 'speaking' | 'voiceMissing'>('idle')
  const isSpeaking = state === 'speaking'

  // The stop button leaves with its screen. Other speech, such as the boundary alarm, must continue.
  const stopOwnSpeech = useEffectEvent(() => {
    if (isSpeaking) stopSpeech()
  })
  useEffect(() => (isFocused ? () => stopOwnSpeech() : undefined), [isFocused])

  async function readAloud(): Promise<void> {
    setState('speaking')
    const hasVoice = await speakText(text, i18n.language)
    setState(hasVoice ? 'idle' : 'voiceMissing')
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon={isSpeaking ? CircleStop : Volume2}
        label={t(isSpeaking ? 'speech.stop' : 'speech.readAloud')}
        onPress={isSpeaking ? stopSpeech : readAloud}
      />
      {state === 'voiceMissing' && (
        <ModalSheet title={t('speech.noVoiceTitle')} onClose={() => setState('idle')}>
          <AppText style={styles.message}>{t('speech.noVoiceText')}</AppText>
        </ModalSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg, paddingBottom: SPACING.xxl }
})
