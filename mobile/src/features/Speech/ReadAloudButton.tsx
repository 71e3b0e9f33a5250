import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { SPACING } from '@constants/layout'
import { stopSpeech } from '@infrastructure/speech'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useSpeech } from './useSpeech'

/** Build `text` with `useSpokenFormat`, because voices misread abbreviations such as "nm" and "WNW". */
export function ReadAloudButton({ text, variant }: { text: string; variant?: 'onBrand' }): ReactNode {
  const { t } = useTranslation()
  const { speak, isSpeaking } = useSpeech()
  const [isVoiceMissing, setIsVoiceMissing] = useState(false)

  async function readAloud(): Promise<void> {
    setIsVoiceMissing(!(await speak(text)))
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon={isSpeaking ? CircleStop : Volume2}
        label={t(isSpeaking ? 'speech.stop' : 'speech.readAloud')}
        onPress={isSpeaking ? stopSpeech : readAloud}
      />
      {isVoiceMissing && (
        <ModalSheet title={t('speech.noVoiceTitle')} onClose={() => setIsVoiceMissing(false)}>
          <AppText style={styles.message}>{t('speech.noVoiceText')}</AppText>
        </ModalSheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg, paddingBottom: SPACING.xxl }
})
