import { MAX_WAYPOINT_LABEL_LENGTH, type Waypoint, waypointSchema } from '@chakara/domain/records/trip'
import { Button } from '@components/Buttons/Button'
import { Chip } from '@components/Buttons/Chip'
import { AppText } from '@components/Elements/AppText'
import { PositionFields } from '@components/Form/PositionFields'
import { TextField } from '@components/Form/TextField'
import { usePositionInput } from '@components/Form/usePositionInput'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { useDiscardDialog } from '@hooks/useDiscardDialog'
import { useProfile } from '@hooks/useProfile'
import Anchor from 'lucide-react-native/icons/anchor'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormSection } from './FormSection'

type WaypointSheetProps = {
  title: string
  /** `null` for a new waypoint. */
  waypoint: Waypoint | null
  /** Called after `onClose`. */
  onConfirm: (waypoint: Waypoint) => void
  onClose: () => void
}

export function WaypointSheet({ title, waypoint, onConfirm, onClose }: WaypointSheetProps): ReactNode {
  const { t } = useTranslation()
  const { landingCentre } = useProfile()
  const confirmDiscard = useDiscardDialog()
  // Deep-sea boats sail beyond the chart, so such a position is accepted and marked in the list.
  const input = usePositionInput(waypoint, false)
  const initialLabelText = waypoint?.label ?? ''
  const [labelText, setLabelText] = useState(initialLabelText)
  const label = waypointSchema.shape.label.safeParse(labelText)

  function selectLandingCentre(): void {
    input.setPosition(landingCentre)
    setLabelText(landingCentre.name)
  }

  function confirmWaypoint(): void {
    const position = input.validate()
    if (!position || !label.success) return

    onClose()
    onConfirm({ ...position, label: label.data })
  }

  async function closeSheet(): Promise<void> {
    const isDirty = input.isDirty || labelText !== initialLabelText
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <ModalSheet
      title={title}
      onClose={closeSheet}
      action={<Button label={t('common.done')} onPress={confirmWaypoint} />}
    >
      <FormSection>
        <AppText variant="small" color="textMuted">
          {t('trips.point.positionHint')}
        </AppText>
        <PositionFields input={input} />
        <TextField
          label={t('trips.point.label')}
          value={labelText}
          onChangeText={setLabelText}
          error={label.error && t('trips.errors.text', { maxLength: MAX_WAYPOINT_LABEL_LENGTH })}
          isOptional
          returnKeyType="done"
          onSubmitEditing={confirmWaypoint}
        />
        {waypoint === null && (
          <View style={styles.shortcut}>
            <Chip
              icon={Anchor}
              label={t('trips.point.useLandingCentre', { name: landingCentre.name })}
              onPress={selectLandingCentre}
            />
          </View>
        )}
      </FormSection>
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'flex-start' }
})
