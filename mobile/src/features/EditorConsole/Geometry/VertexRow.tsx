import type { Position } from '@chakara/domain/geo/position'
import { formatPosition } from '@chakara/domain/geo/positionFormat'
import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

type VertexRowProps = { vertexNumber: number; position: Position; onPress: () => void; onRemove: () => void }

export function VertexRow({ vertexNumber, position, onPress, onRemove }: VertexRowProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const positionText = formatPosition(position)

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('editorConsole.geometry.moveVertex', { number: vertexNumber, position: positionText })}
        onPress={onPress}
        style={styles.vertex}
      >
        <View style={styles.number}>
          <AppText variant="small" color="onPrimary" align="center" isBold allowFontScaling={false}>
            {vertexNumber}
          </AppText>
        </View>
        <AppText maxFontSizeMultiplier={1.15} style={styles.position}>
          {positionText}
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        color="textMuted"
        label={t('editorConsole.geometry.removeVertex', { number: vertexNumber })}
        onPress={onRemove}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  number: { backgroundColor: colors.primary, borderRadius: SPACING.xl, minWidth: 28, padding: SPACING.xs },
  position: { flex: 1 },
  row: { borderBottomWidth: 1, borderColor: colors.border, flexDirection: 'row' },
  vertex: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, paddingLeft: SPACING.lg }
}))
