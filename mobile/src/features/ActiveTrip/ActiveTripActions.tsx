import { endTrip } from '@chakara/domain/trips/transitions'
import { Button } from '@components/Buttons/Button'
import { ActionBar } from '@components/Layout/ActionBar'
import { useTripConfirmations } from '@features/RecordKeeping/useTripConfirmations'
import { WriteFailureNotice } from '@features/RecordKeeping/WriteFailureNotice'
import { useSession } from '@hooks/useSession'
import { playSaveHaptic } from '@infrastructure/haptics'
import { useRouter } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

/** On a narrower screen the icons would wrap the three buttons into two rows. */
const MIN_WIDTH_FOR_ICONS_DP = 350

export function ActiveTripActions({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation()
  const { confirmEnd } = useTripConfirmations()
  const { syncEngine } = useSession()
  const router = useRouter()
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS_DP
  const [hasWriteFailed, setHasWriteFailed] = useState(false)

  async function confirmEndTrip(): Promise<void> {
    const isConfirmed = await confirmEnd()
    // A sync can change or delete the trip while the dialog is open.
    const trip = syncEngine.getRecord('trips', tripId)
    if (!isConfirmed || trip?.status !== 'active') return

    syncEngine.saveRecord('trips', tripId, endTrip(trip, Date.now()))
    playSaveHaptic()
    router.replace(`/trip/${tripId}`)
  }

  return (
    <>
      {hasWriteFailed && <WriteFailureNotice />}
      <ActionBar>
        <Button
          variant="danger"
          icon={hasIcons ? LifeBuoy : undefined}
          label={t('help.title')}
          onPress={() => router.navigate('/help')}
        />
        <Button
          variant="secondary"
          label={t('trips.actions.end')}
          onPress={() => confirmEndTrip().catch(() => setHasWriteFailed(true))}
        />
        <Button
          icon={hasIcons ? Plus : undefined}
          label={t('records.logCatch')}
          onPress={() => router.navigate(`/catch/new?tripId=${tripId}`)}
        />
      </ActionBar>
    </>
  )
}
