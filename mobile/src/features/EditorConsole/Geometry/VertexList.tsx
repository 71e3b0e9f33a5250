import { removeVertex } from '@chakara/domain/editing/geometryDraft'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import { FlashList } from '@shopify/flash-list'
import Keyboard from 'lucide-react-native/icons/keyboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { GeometryEditing } from './useGeometryEditing'
import { VertexRow } from './VertexRow'

export function VertexList({ editing }: { editing: GeometryEditing }): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { draft, lastActiveIndex, activateVertex, changeDraft } = editing
  const { type, vertices } = draft

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText isBold aria-live="polite" maxFontSizeMultiplier={1.3}>
          {t('editorConsole.geometry.vertexCount', { count: vertices.length })}
        </AppText>
        <Button
          variant="link"
          icon={Keyboard}
          label={t('editorConsole.geometry.typeVertex')}
          onPress={() => activateVertex(type === 'Point' ? 0 : vertices.length)}
          style={styles.action}
        />
      </View>
      <FlashList
        data={vertices}
        initialScrollIndex={lastActiveIndex < vertices.length ? lastActiveIndex : undefined}
        ListEmptyComponent={
          <AppText color="textMuted" style={styles.hint}>
            {t(`editorConsole.geometry.hints.${type}`)}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <VertexRow
            vertexNumber={index + 1}
            position={item}
            onPress={() => activateVertex(index)}
            onRemove={() => changeDraft(removeVertex(draft, index))}
          />
        )}
      />
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  action: { flexShrink: 1 },
  // A long error below takes its height from the list, and never from the button.
  container: { flex: 1, overflow: 'hidden' },
  header: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    columnGap: SPACING.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg
  },
  hint: { padding: SPACING.lg }
}))
