import { SPACING } from '@constants/layout'
import { useAnnouncement } from '@hooks/useAnnouncement'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { createContext, type ReactNode, use, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { AppText } from '../Elements/AppText'
import { Icon } from '../Elements/Icon'

/** The fields of the enclosing `FormLayout` that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null)

export type FieldProps = { label?: string; isOptional?: boolean; error?: string; style?: StyleProp<ViewStyle> }

/** A label above a control, and its error below. */
export function Field({ label, isOptional, error, style, children }: FieldProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const invalidFields = use(InvalidFieldsContext)
  const viewRef = useRef<View>(null)

  useAnnouncement(error)

  useEffect(() => {
    const view = viewRef.current
    if (error === undefined || !view) return undefined

    invalidFields?.add(view)

    return () => void invalidFields?.delete(view)
  }, [error, invalidFields])

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && (
        <AppText variant="small" color="textMuted">
          {isOptional ? t('form.optionalLabel', { label }) : label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={18} />
          <AppText variant="small" color="danger" role="alert" maxFontSizeMultiplier={1.5} style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
  field: { gap: SPACING.xs }
})
