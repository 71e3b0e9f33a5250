import { IconButton } from '@components/Buttons/IconButton'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const STEP_NUMBERS = [1, 2, 3]

export function StepHeader({ step, onBack }: { step: number; onBack: () => void }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()

  return (
    <View>
      <View style={styles.progress}>
        {STEP_NUMBERS.map(stepNumber => (
          <View key={stepNumber} style={[styles.segment, stepNumber <= step && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.row}>
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
        <AppText variant="small" color="textMuted">
          {t('profile.step', { step, stepCount: STEP_NUMBERS.length })}
        </AppText>
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  progress: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  reachedSegment: { backgroundColor: colors.primary },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: SPACING.xs },
  segment: { backgroundColor: colors.inputFill, flex: 1, height: SPACING.xs }
}))
