import { TabScreen } from '@components/Layout/TabScreen'
import { RecordKeepingGate } from '@features/RecordKeeping/RecordKeepingGate'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TripList } from './TripList'

export function TripsScreen(): ReactNode {
  const { t } = useTranslation()

  return (
    <TabScreen title={t('common.tabs.trips')}>
      <RecordKeepingGate>
        <TripList />
      </RecordKeepingGate>
    </TabScreen>
  )
}
