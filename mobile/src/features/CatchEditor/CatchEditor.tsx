import { canUseGpsPosition, getDefaultCatchTime } from '@chakara/domain/catches/catchDefaults'
import { MAX_NOTES_LENGTH } from '@chakara/domain/records/commonFields'
import { IconButton } from '@components/Buttons/IconButton'
import { DateTimeField } from '@components/Form/DateTimeField'
import { FormLayout } from '@components/Form/FormLayout'
import { FormTextField } from '@components/Form/FormTextField'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { SaveBar } from '@features/RecordKeeping/SaveBar'
import { useRecordEditor } from '@features/RecordKeeping/useRecordEditor'
import { useAppServices } from '@hooks/useAppServices'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useRecord } from '@hooks/useRecords'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useController, useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { buildCatchInput, type CatchFormOutput, type CatchFormValues, createCatchResolver } from './catchForm'
import { CatchPositionField } from './CatchPositionField'
import { CatchRejectionNotice } from './CatchRejectionNotice'
import { QuantityFields } from './QuantityFields'
import { SpeciesField } from './SpeciesField'
import { TripField } from './TripField'

/** `storedId` is absent for a new catch. The unedited fields of a stored catch follow `defaultValues`. */
type CatchEditorProps = { storedId?: string; defaultValues: CatchFormValues }

export function CatchEditor({ storedId, defaultValues }: CatchEditorProps): ReactNode {
  const { t } = useTranslation()
  const { locationStore } = useAppServices()
  const currentTime = useCurrentTime()
  const isNew = storedId === undefined
  const { control, handleSubmit } = useForm({
    resolver: createCatchResolver(defaultValues.caughtAt),
    defaultValues,
    values: isNew ? undefined : defaultValues,
    resetOptions: { keepDirtyValues: true }
  })
  const { isDirty, submitCount } = useFormState({ control })
  const { saveRecord, confirmDeletion, hasWriteFailed } = useRecordEditor('catches', storedId, isDirty)
  const { field: tripField } = useController({ control, name: 'tripId' })
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'caughtAt' })
  const trip = useRecord('trips', tripField.value)
  const caughtAt = timeField.value ?? getDefaultCatchTime(trip, currentTime)

  function saveCatch(values: CatchFormOutput): void {
    saveRecord(buildCatchInput(values, trip, locationStore.getState().reading, Date.now()))
  }

  function deleteCatch(): void {
    void confirmDeletion(t('records.catchEditor.deleteTitle'), t('records.catchEditor.deleteText'))
  }

  return (
    <GatedScreen
      title={t(isNew ? 'records.logCatch' : 'records.catchEditor.editTitle')}
      subtitle={trip?.name}
      headerAction={!isNew && <IconButton icon={Trash} label={t('records.catchEditor.delete')} onPress={deleteCatch} />}
    >
      <FormLayout
        submitCount={submitCount}
        footer={
          <SaveBar
            label={t('records.catchEditor.save')}
            onSave={() => handleSubmit(saveCatch)()}
            hasWriteFailed={hasWriteFailed}
          />
        }
      >
        {!isNew && <CatchRejectionNotice id={storedId} />}
        <SpeciesField control={control} />
        <QuantityFields control={control} />
        <DateTimeField
          label={t('records.catchEditor.time')}
          value={caughtAt}
          onChange={timeField.onChange}
          error={timeState.error && t('records.catchEditor.timeError')}
        />
        <CatchPositionField
          control={control}
          trip={trip}
          canUseGps={isNew && canUseGpsPosition(trip, caughtAt, currentTime)}
        />
        <TripField trip={trip} onChange={tripField.onChange} />
        <FormTextField
          control={control}
          name="notes"
          label={t('records.catchEditor.notes')}
          errorText={t('records.catchEditor.notesError', { max: MAX_NOTES_LENGTH })}
          isOptional
          multiline
        />
      </FormLayout>
    </GatedScreen>
  )
}
