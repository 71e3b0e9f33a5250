import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutRectangle, View } from 'react-native'

import { AppText } from '../Elements/AppText'
import { RetryButton } from '../States/RetryButton'
import { ChartCanvas, type ChartCanvasProps } from './ChartCanvas'

type ChartProps = Omit<ChartCanvasProps, 'size' | 'onError'> & {
  /** Without a height the chart fills the remaining space. */
  height?: number
  /** Controls that float over the chart. */
  children?: ReactNode
}

/** The offline sea chart. It measures itself first, because the camera depends on its size. */
export function Chart({ height, children, ...canvasProps }: ChartProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const [size, setSize] = useState<LayoutRectangle>()
  const [hasFailed, setHasFailed] = useState(false)

  return (
    <View
      aria-label={t('chart.label')}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      style={[styles.chart, height === undefined ? styles.flexible : { height }]}
    >
      {size && !hasFailed && <ChartCanvas {...canvasProps} size={size} onError={() => setHasFailed(true)} />}
      {hasFailed && (
        <View style={styles.failure}>
          <AppText align="center">{t('chart.error')}</AppText>
          <RetryButton onRetry={() => setHasFailed(false)} />
        </View>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  chart: { backgroundColor: colors.chartShelf, overflow: 'hidden' },
  failure: { flex: 1, gap: SPACING.md, justifyContent: 'center', padding: SPACING.xl },
  flexible: { flex: 1 }
}))
