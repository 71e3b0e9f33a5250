import * as Speech from 'expo-speech'

/** Prefers a voice that works offline, and among those the Indian variant. */
async function findVoice(language: string): Promise<Speech.Voice | undefined> {
  const allVoices = await Speech.getAvailableVoicesAsync().catch(() => [])
  const voices = allVoices.filter(voice => voice.language.split(/[-_]/)[0] === language)
  // Android names the voices that need a connection "…-network".
  const offlineVoices = voices.filter(voice => !voice.identifier.endsWith('network'))

  return offlineVoices.find(voice => voice.language.endsWith('IN')) ?? offlineVoices[0] ?? voices[0]
}

/** Interrupts earlier speech and resolves when `text` ends. Resolves to false when `language` has no voice. */
export async function speakText(text: string, language: string): Promise<boolean> {
  const voice = await findVoice(language)
  if (!voice) return false

  await Speech.stop()

  return new Promise(resolve => {
    Speech.speak(text, {
      language: voice.language,
      voice: voice.identifier,
      // In the app's own audio session, the iPhone's silent switch would mute the boundary alarm.
      useApplicationAudioSession: false,
      onDone: () => resolve(true),
      onStopped: () => resolve(true),
      // Android also lists voices whose data is not installed, and those fail here.
      onError: () => resolve(false)
    })
  })
}

export function stopSpeech(): void {
  void Speech.stop()
}
