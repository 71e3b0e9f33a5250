import { SPACING } from '@constants/layout'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { InvalidFieldsContext } from './Field'

type FormLayoutProps = {
  children: ReactNode
  /** Usually an `ActionBar`. It stays at the bottom, above the keyboard. */
  footer: ReactNode
  /** Each increase scrolls to the first `Field` that has an error. */
  submitCount?: number
  contentStyle?: StyleProp<ViewStyle>
}

function measureTop(field: View, container: View): Promise<number> {
  return new Promise(resolve => field.measureLayout(container, (_left, top) => resolve(top)))
}

export function FormLayout({ children, footer, submitCount = 0, contentStyle }: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const [invalidFields] = useState(() => new Set<View>())
  const [footerHeight, setFooterHeight] = useState(0)

  useEffect(() => {
    const content = contentRef.current
    if (submitCount === 0 || invalidFields.size === 0 || !content) return

    void Promise.all([...invalidFields].map(field => measureTop(field, content))).then(tops =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACING.lg) })
    )
  }, [submitCount, invalidFields])

  return (
    <InvalidFieldsContext value={invalidFields}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </InvalidFieldsContext>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  scrollView: { flex: 1 }
})
