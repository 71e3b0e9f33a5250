import type { Trip } from '@chakara/domain/records/trip'
import { isTripOpen } from '@chakara/domain/trips/tripList'
import { Button } from '@components/Buttons/Button'
import { DisclaimerFooter } from '@components/Layout/DisclaimerFooter'
import { SaveBar } from '@features/RecordKeeping/SaveBar'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'

import type { TripActions } from './useTripActions'

export function TripFooter({ trip, actions }: { trip: Trip; actions: TripActions }): ReactNode {
  const { onSave, onStart, onEnd, onRepeat, hasWriteFailed } = actions
  const { t } = useTranslation()
  // The footer stays above the keyboard, where a small screen needs the remaining height for the focused field.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)

  return (
    <>
      {isTripOpen(trip) && !isKeyboardVisible && <DisclaimerFooter />}
      <SaveBar label={t('common.save')} onSave={onSave} hasWriteFailed={hasWriteFailed}>
        {trip.status === 'planned' && <Button variant="secondary" label={t('trips.actions.start')} onPress={onStart} />}
        {trip.status === 'active' && <Button variant="secondary" label={t('trips.actions.end')} onPress={onEnd} />}
        {!isTripOpen(trip) && (
          <Button variant="secondary" icon={Repeat} label={t('trips.actions.repeat')} onPress={onRepeat} />
        )}
      </SaveBar>
    </>
  )
}
