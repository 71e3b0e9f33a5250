import { MAX_NOTES_LENGTH } from '@chakara/domain/records/commonFields'
import type { Trip } from '@chakara/domain/records/trip'
import { isTripOpen } from '@chakara/domain/trips/tripList'
import { Button } from '@components/Buttons/Button'
import { FormLayout } from '@components/Form/FormLayout'
import { FormTextField } from '@components/Form/FormTextField'
import { Notice } from '@components/States/Notice'
import { RejectionNotice } from '@features/RecordKeeping/RejectionNotice'
import { useSyncEngineValue } from '@hooks/useRecords'
import Ban from 'lucide-react-native/icons/ban'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DetailFields } from './DetailFields'
import { FormSection } from './FormSection'
import { RouteConditions } from './RouteConditions'
import { RouteField } from './RouteField'
import { TripFooter } from './TripFooter'
import { TripResults } from './TripResults'
import { useTripActions } from './useTripActions'
import { useTripForm } from './useTripForm'

type TripEditorProps = { trip: Trip; recordState: 'new' | 'stored' | 'deleted' }

export function TripEditor({ trip, recordState }: TripEditorProps): ReactNode {
  const { id, status } = trip
  const { t } = useTranslation()
  const form = useTripForm(trip)
  const { control } = form
  const { submitCount } = useFormState({ control })
  const actions = useTripActions(trip, form)
  const syncStatus = useSyncEngineValue(syncEngine => syncEngine.getSyncStatus('trips', id))
  const footer = <TripFooter trip={trip} actions={actions} />

  // The key scrolls to the top when the status changes, because each status has its own first section.
  return (
    <FormLayout key={status} footer={footer} submitCount={submitCount} contentStyle={styles.content}>
      {recordState === 'deleted' && <Notice tone="caution" icon={Trash} message={t('trips.deleted')} isFullWidth />}
      {syncStatus === 'rejected' && (
        <FormSection>
          <RejectionNotice collection="trips" id={id} fieldLabels={t('trips.fields', { returnObjects: true })} />
        </FormSection>
      )}
      {(status === 'active' || status === 'completed') && <TripResults trip={trip} control={control} />}
      <DetailFields trip={trip} control={control} />
      <RouteField trip={trip} control={control} />
      {isTripOpen(trip) && <RouteConditions control={control} />}
      <FormSection>
        <FormTextField
          control={control}
          name="notes"
          label={t('trips.fields.notes')}
          errorText={t('trips.errors.text', { maxLength: MAX_NOTES_LENGTH })}
          isOptional
          multiline
        />
        {recordState === 'stored' && status === 'planned' && (
          <Button variant="secondary" icon={Ban} label={t('trips.actions.cancel')} onPress={actions.onCancel} />
        )}
        {recordState === 'stored' && (
          <Button variant="danger" icon={Trash} label={t('trips.actions.delete')} onPress={actions.onDelete} />
        )}
      </FormSection>
    </FormLayout>
  )
}

const styles = StyleSheet.create({
  content: { gap: 0, padding: 0 }
})
