import type { GeometryDraft } from '@chakara/domain/editing/geometryDraft'
import { calculateBounds } from '@chakara/domain/geo/bounds'
import { formatPosition } from '@chakara/domain/geo/positionFormat'
import { IconButton } from '@components/Buttons/IconButton'
import { Chart } from '@components/Chart/Chart'
import { AppText } from '@components/Elements/AppText'
import { CORNER_RADIUS, SPACING } from '@constants/layout'
import { createStyleHook } from '@hooks/useAppearance'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { buildDraftLayers } from './draftLayers'

const CHART_HEIGHT = 180

type GeometryCardProps = {
  /** Must have at least one vertex. */
  draft: GeometryDraft
  onEdit: () => void
  onRemove: (() => void) | undefined
}

export function GeometryCard({ draft, onEdit, onRemove }: GeometryCardProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const { type, vertices } = draft

  return (
    <View style={styles.card}>
      <Chart
        {...buildDraftLayers(draft)}
        height={CHART_HEIGHT}
        focusPositions={vertices}
        focusKey={String(calculateBounds(vertices))}
        isInteractive={false}
        onPress={onEdit}
      />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText isBold>{t(`editorConsole.geometry.types.${type}`)}</AppText>
          <AppText variant="small" color="textMuted">
            {type === 'Point'
              ? formatPosition(vertices[0]!)
              : t('editorConsole.geometry.vertexCount', { count: vertices.length })}
          </AppText>
        </View>
        {onRemove && (
          <IconButton icon={Trash} color="danger" label={t('editorConsole.geometry.remove')} onPress={onRemove} />
        )}
        <IconButton icon={Pencil} color="primary" label={t('editorConsole.geometry.edit')} onPress={onEdit} />
      </View>
    </View>
  )
}

const useStyles = createStyleHook(colors => ({
  caption: { alignItems: 'center', flexDirection: 'row', padding: SPACING.xs, paddingLeft: SPACING.md },
  card: { borderColor: colors.border, borderRadius: CORNER_RADIUS, borderWidth: 1, overflow: 'hidden' },
  texts: { flex: 1 }
}))
