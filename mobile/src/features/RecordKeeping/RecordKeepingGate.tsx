import { SwitchRow } from '@components/Form/SwitchRow'
import { EmptyState } from '@components/States/EmptyState'
import { useProfile } from '@hooks/useProfile'
import { useSession } from '@hooks/useSession'
import Ship from 'lucide-react-native/icons/ship'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

/** Renders `children` while record-keeping is on, and otherwise the explanation and the switch. */
export function RecordKeepingGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { recordKeeping } = useProfile()
  const { profileStore } = useSession()
  if (recordKeeping) return children

  return (
    <EmptyState icon={Ship} title={t('recordKeeping.offTitle')} message={t('recordKeeping.offText')}>
      <SwitchRow
        variant="card"
        label={t('recordKeeping.switchLabel')}
        value={false}
        onChange={() => profileStore.updateProfile({ recordKeeping: true })}
      />
    </EmptyState>
  )
}
