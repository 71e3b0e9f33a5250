import type { Vessel } from '@chakara/domain/records/vessel'
import { IconButton } from '@components/Buttons/IconButton'
import { FormLayout } from '@components/Form/FormLayout'
import { GatedScreen } from '@features/RecordKeeping/GatedScreen'
import { RejectionNotice } from '@features/RecordKeeping/RejectionNotice'
import { SaveBar } from '@features/RecordKeeping/SaveBar'
import { useRecordEditor } from '@features/RecordKeeping/useRecordEditor'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useVesselForm } from './useVesselForm'
import { VesselFields } from './VesselFields'

/** `vessel` is `null` for a new vessel. */
export function VesselEditor({ vessel }: { vessel: Vessel | null }): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useVesselForm(vessel)
  const { isDirty, submitCount } = useFormState({ control })
  const { saveRecord, confirmDeletion, hasWriteFailed } = useRecordEditor('vessels', vessel?.id, isDirty)
  const fieldLabels = {
    name: t('records.vesselEditor.name'),
    registrationNo: t('records.vesselEditor.registrationNo'),
    lengthM: t('records.vesselEditor.length'),
    engineHp: t('records.vesselEditor.enginePower'),
    gearType: t('records.vesselEditor.gearType'),
    crewCount: t('records.vesselEditor.crew')
  }

  function deleteVessel(): void {
    void confirmDeletion(t('records.vesselEditor.deleteTitle'), t('records.vesselEditor.deleteText'))
  }

  return (
    <GatedScreen
      title={t(vessel ? 'records.vesselEditor.editTitle' : 'records.addVessel')}
      headerAction={
        vessel && <IconButton icon={Trash} label={t('records.vesselEditor.delete')} onPress={deleteVessel} />
      }
    >
      <FormLayout
        submitCount={submitCount}
        footer={
          <SaveBar
            label={t('records.vesselEditor.save')}
            onSave={handleSubmit(saveRecord)}
            hasWriteFailed={hasWriteFailed}
          />
        }
      >
        {vessel && <RejectionNotice collection="vessels" id={vessel.id} fieldLabels={fieldLabels} />}
        <VesselFields control={control} />
      </FormLayout>
    </GatedScreen>
  )
}
