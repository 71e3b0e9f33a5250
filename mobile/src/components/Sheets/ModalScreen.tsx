import type { ReactNode } from 'react'
import { Modal, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Screen } from '../Layout/Screen'
import { ScreenHeader } from '../Layout/ScreenHeader'
import { ModalBanner } from './ModalBanner'

type ModalScreenProps = { title: string; subtitle?: string; onClose: () => void; children: ReactNode }

/** A full-screen step of a form, open while it is mounted. The form below keeps its state. */
export function ModalScreen({ title, subtitle, onClose, children }: ModalScreenProps): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={onClose}>
      <ModalBanner />
      <Screen>
        <ScreenHeader title={title} subtitle={subtitle} onBack={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </Screen>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
