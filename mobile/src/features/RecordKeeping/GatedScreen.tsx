import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { useProfile } from '@hooks/useProfile'
import type { ReactNode } from 'react'

import { RecordKeepingGate } from './RecordKeepingGate'

type GatedScreenProps = { title: string; subtitle?: string; headerAction?: ReactNode; children: ReactNode }

/** While record-keeping is off, only `title` and the explanation of `RecordKeepingGate` are shown. */
export function GatedScreen({ title, subtitle, headerAction, children }: GatedScreenProps): ReactNode {
  const { recordKeeping } = useProfile()

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={recordKeeping ? subtitle : undefined}>
        {recordKeeping && headerAction}
      </ScreenHeader>
      <RecordKeepingGate>{children}</RecordKeepingGate>
    </Screen>
  )
}
