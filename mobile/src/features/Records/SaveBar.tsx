import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { Notice } from '@components/States/Notice'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type SaveBarProps = { label: string; onSave: () => void; hasWriteFailed: boolean }

export function SaveBar({ label, onSave, hasWriteFailed }: SaveBarProps): ReactNode {
  const { t } = useTranslation()

  return (
    <>
      {hasWriteFailed && <Notice tone="danger" icon={CircleAlert} message={t('records.saveFailed')} isFullWidth />}
      <ActionBar>
        <Button label={label} onPress={onSave} />
      </ActionBar>
    </>
  )
}
