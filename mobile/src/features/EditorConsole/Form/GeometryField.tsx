import { type AdvisoryType, REGION_WIDE_TYPES } from '@chakara/domain/advisories/advisory'
import { createEmptyDraft, type GeometryType, toGeometryDraft } from '@chakara/domain/editing/geometryDraft'
import { findNearbyRegionIds } from '@chakara/domain/regions/regions'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { Field } from '@components/Form/Field'
import { Notice } from '@components/States/Notice'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { GeometryCard } from '../Geometry/GeometryCard'
import { GeometryEditor } from '../Geometry/GeometryEditor'
import type { FieldGroupProps } from './formTypes'

const DEFAULT_GEOMETRY_TYPES: Record<AdvisoryType, GeometryType> = {
  pfz: 'LineString',
  bloom: 'Polygon',
  current: 'Point',
  tide_note: 'Point',
  warning: 'Polygon',
  no_pfz: 'Polygon'
}

export function GeometryField({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()
  const [type, region] = useWatch({ control, name: ['type', 'region'] })
  const { field, fieldState } = useController({ control, name: 'geometry' })
  const [isEditorOpen, setIsEditorOpen] = useState(false)
  const openEditor = (): void => setIsEditorOpen(true)

  const geometry = field.value
  const draft = geometry ? toGeometryDraft(geometry) : createEmptyDraft(DEFAULT_GEOMETRY_TYPES[type])
  const isOptional = REGION_WIDE_TYPES.includes(type)
  const isFarFromRegion = geometry !== null && !findNearbyRegionIds(draft.vertices).includes(region)

  return (
    <Field
      label={t('editorConsole.geometry.label')}
      isOptional={isOptional}
      error={fieldState.invalid && !isOptional ? t('editorConsole.geometry.required') : undefined}
    >
      {geometry ? (
        <GeometryCard
          draft={draft}
          onEdit={openEditor}
          onRemove={isOptional ? () => field.onChange(null) : undefined}
        />
      ) : (
        <Button variant="secondary" icon={MapPinPlus} label={t('editorConsole.geometry.add')} onPress={openEditor} />
      )}
      {!geometry && isOptional && (
        <AppText variant="small" color="textMuted">
          {t('editorConsole.geometry.regionWideHint')}
        </AppText>
      )}
      {isFarFromRegion && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          message={t('editorConsole.geometry.farFromRegion', { region: t(`regions.${region}`) })}
        />
      )}
      {isEditorOpen && (
        <GeometryEditor
          initialDraft={draft}
          region={region}
          onConfirm={field.onChange}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </Field>
  )
}
