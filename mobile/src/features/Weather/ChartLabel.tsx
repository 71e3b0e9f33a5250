import { AppText } from '@components/Elements/AppText'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const BOX_WIDTH = 120

type ChartLabelProps = { text: string; centreX: number; top: number; isEmphasised?: boolean }

/** Text over a drawing. SVG text is not used, because on Android it does not shape Indian scripts. */
export function ChartLabel({ text, centreX, top, isEmphasised }: ChartLabelProps): ReactNode {
  return (
    <View aria-hidden style={[styles.box, { left: centreX - BOX_WIDTH / 2, top }]}>
      <AppText
        variant={isEmphasised ? 'small' : 'caption'}
        color={isEmphasised ? 'text' : 'textMuted'}
        isBold={isEmphasised}
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none', position: 'absolute', width: BOX_WIDTH }
})
