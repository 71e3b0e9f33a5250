import { findActiveTrip } from '@chakara/domain/catches/catchDefaults'
import { findDefaultVesselId } from '@chakara/domain/trips/tripTemplates'
import { Chip } from '@components/Buttons/Chip'
import { DetailRow } from '@components/Layout/DetailRow'
import { SPACING } from '@constants/layout'
import { useRecords } from '@hooks/useRecords'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** Starts with the vessel of the active or else the latest trip. An owner of several vessels can select another. */
export function VesselDetails(): ReactNode {
  const { t } = useTranslation()
  const vessels = useRecords('vessels')
  const trips = useRecords('trips')
  const defaultId = findActiveTrip(trips)?.vesselId ?? findDefaultVesselId(vessels, trips)
  const [selectedId, setSelectedId] = useState<string>()
  const vessel = vessels.find(({ id }) => id === (selectedId ?? defaultId)) ?? vessels[0]
  if (!vessel) return null

  return (
    <View style={styles.details}>
      {vessels.length > 1 && (
        <View style={styles.chips}>
          {vessels.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === vessel.id} onPress={() => setSelectedId(id)} />
          ))}
        </View>
      )}
      <DetailRow label={t('help.vessel')} value={vessel.name} isBold />
      {vessel.registrationNo !== null && (
        <DetailRow label={t('help.registration')} value={vessel.registrationNo} isBold />
      )}
      {vessel.crewCount !== null && <DetailRow label={t('help.crew')} value={String(vessel.crewCount)} isBold />}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.md },
  details: { paddingHorizontal: SPACING.lg }
})
