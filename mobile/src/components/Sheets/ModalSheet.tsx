import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, type ModalProps, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '../Buttons/IconButton'
import { AppText } from '../Elements/AppText'
import { ActionBar } from '../Layout/ActionBar'
import { ModalBanner } from './ModalBanner'

type ModalSheetProps = Pick<ModalProps, 'visible' | 'onDismiss'> & {
  title: string
  onClose: () => void
  children: ReactNode
  /** A button that stays below the scrolling content. */
  action?: ReactNode
}

/** Open while it is mounted. The backdrop, the close button and Android's back button call `onClose`. */
export function ModalSheet({ title, onClose, children, action, ...modalProps }: ModalSheetProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      {...modalProps}
    >
      {/* The keyboard covers the bottom inset, which the sheet already pads. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <ModalBanner />
        <Pressable aria-hidden onPress={onClose} style={[styles.backdrop, { minHeight: insets.top + SPACING.xxl }]} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          {action && <ActionBar>{action}</ActionBar>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createStyleHook(colors => ({
  backdrop: { flexGrow: 1 },
  container: { backgroundColor: colors.scrim, flex: 1 },
  header: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg
  },
  sheet: { backgroundColor: colors.surface, borderTopLeftRadius: 8, borderTopRightRadius: 8, flexShrink: 1 },
  title: { flex: 1 }
}))
