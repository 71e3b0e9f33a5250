import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import type { ReactNode } from 'react'

import { WriteFailureNotice } from './WriteFailureNotice'

type SaveBarProps = {
  label: string
  onSave: () => void
  hasWriteFailed: boolean
  /** A secondary button, before the save button. */
  children?: ReactNode
}

export function SaveBar({ label, onSave, hasWriteFailed, children }: SaveBarProps): ReactNode {
  return (
    <>
      {hasWriteFailed && <WriteFailureNotice />}
      <ActionBar>
        {children}
        <Button label={label} onPress={onSave} />
      </ActionBar>
    </>
  )
}
