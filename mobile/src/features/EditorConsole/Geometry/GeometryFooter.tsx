import {
  buildDraftGeometry,
  findGeometryError,
  type GeometryDraft,
  MIN_VERTEX_COUNTS
} from '@chakara/domain/editing/geometryDraft'
import { type Geometry, MAX_VERTEX_COUNT } from '@chakara/domain/geo/geometry'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { Notice } from '@components/States/Notice'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

type GeometryFooterProps = { draft: GeometryDraft; onConfirm: (geometry: Geometry) => void }

export function GeometryFooter({ draft, onConfirm }: GeometryFooterProps): ReactNode {
  const { t } = useTranslation()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const errorCode = findGeometryError(draft)
  // Every drawing starts with too few vertices, so that error waits for the button.
  const isErrorVisible = errorCode !== null && (isSubmitted || errorCode !== 'too_few_vertices')

  function submitDraft(): void {
    const geometry = buildDraftGeometry(draft)
    if (geometry && !errorCode) onConfirm(geometry)
    else setIsSubmitted(true)
  }

  return (
    <>
      {isErrorVisible && (
        <Notice
          isFullWidth
          tone="danger"
          icon={CircleAlert}
          message={t(`editorConsole.geometry.error.${errorCode}`, {
            count: MIN_VERTEX_COUNTS[draft.type],
            limit: MAX_VERTEX_COUNT
          })}
        />
      )}
      <ActionBar>
        <Button label={t('editorConsole.geometry.confirm')} onPress={submitDraft} />
      </ActionBar>
    </>
  )
}
