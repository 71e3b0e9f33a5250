import type { Trip } from '@chakara/domain/records/trip'
import { isTripOpen } from '@chakara/domain/trips/tripList'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { Notice } from '@components/States/Notice'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { TripActions } from './useTripActions'

export function TripActionBar({ trip, actions }: { trip: Trip; actions: TripActions }): ReactNode {
  const { t } = useTranslation()
  const { onSave, onStart, onEnd, onRepeat, hasWriteFailed } = actions

  return (
    <>
      {hasWriteFailed && <Notice tone="danger" icon={CircleAlert} message={t('records.saveFailed')} isFullWidth />}
      <ActionBar>
        {trip.status === 'planned' && <Button variant="secondary" label={t('trips.actions.start')} onPress={onStart} />}
        {trip.status === 'active' && <Button variant="secondary" label={t('trips.actions.end')} onPress={onEnd} />}
        {!isTripOpen(trip) && (
          <Button variant="secondary" icon={Repeat} label={t('trips.actions.repeat')} onPress={onRepeat} />
        )}
        <Button label={t('common.save')} onPress={onSave} />
      </ActionBar>
    </>
  )
}
