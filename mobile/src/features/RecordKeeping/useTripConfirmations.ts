import type { Trip } from '@chakara/domain/records/trip'
import { useAppServices } from '@hooks/useAppServices'
import { useTranslation } from 'react-i18next'

type TripConfirmations = {
  confirmEnd: () => Promise<boolean>
  confirmCancellation: () => Promise<boolean>
  confirmDeletion: (trip: Trip) => Promise<boolean>
  /** Asks whether to end `activeTrip` in order to start another. */
  confirmReplacement: (activeTrip: Trip) => Promise<boolean>
}

export function useTripConfirmations(): TripConfirmations {
  const { t } = useTranslation()
  const { requestConfirmation } = useAppServices()

  return {
    confirmEnd: () =>
      requestConfirmation({
        title: t('trips.confirm.endTitle'),
        message: t('trips.confirm.endMessage'),
        confirmLabel: t('trips.actions.end'),
        cancelLabel: t('trips.confirm.notNow')
      }),
    confirmCancellation: () =>
      requestConfirmation({
        title: t('trips.confirm.cancelTitle'),
        message: t('trips.confirm.cancelMessage'),
        confirmLabel: t('trips.actions.cancel'),
        cancelLabel: t('trips.confirm.keep'),
        isDestructive: true
      }),
    confirmDeletion: ({ status }) =>
      requestConfirmation({
        title: t(status === 'active' ? 'trips.confirm.deleteActiveTitle' : 'trips.confirm.deleteTitle'),
        message: t('trips.confirm.deleteMessage'),
        confirmLabel: t('common.delete'),
        cancelLabel: t('trips.confirm.keep'),
        isDestructive: true
      }),
    confirmReplacement: ({ name }) =>
      requestConfirmation({
        title: t('trips.confirm.replaceTitle'),
        message: t('trips.confirm.replaceMessage', { name }),
        confirmLabel: t('trips.confirm.replace'),
        cancelLabel: t('trips.confirm.notNow')
      })
  }
}
