import { getCanonicalSpeciesName } from '@chakara/domain/catches/species'
import { suggestSpecies } from '@chakara/domain/catches/speciesSuggestions'
import { MAX_SPECIES_LENGTH } from '@chakara/domain/records/catch'
import { Chip } from '@components/Buttons/Chip'
import { Field } from '@components/Form/Field'
import { SPACING } from '@constants/layout'
import { useSpeciesFormat } from '@features/RecordKeeping/useSpeciesFormat'
import { useRecords } from '@hooks/useRecords'
import Search from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CatchFormControl } from './catchForm'
import { SpeciesPicker } from './SpeciesPicker'

export function SpeciesField({ control }: { control: CatchFormControl }): ReactNode {
  const { t } = useTranslation()
  const formatSpecies = useSpeciesFormat()
  const { field, fieldState } = useController({ control, name: 'species' })
  const catches = useRecords('catches')
  // Calculated once, so that a sync cannot reorder the chips while the user selects one.
  const [suggestions] = useState(() => suggestSpecies(catches))
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selectedSpecies = getCanonicalSpeciesName(field.value)
  const options = [...new Set([...suggestions, selectedSpecies])].filter(Boolean)
  const errorText =
    selectedSpecies === ''
      ? t('records.catchEditor.speciesError')
      : t('records.catchEditor.speciesNameError', { max: MAX_SPECIES_LENGTH })

  return (
    <Field label={t('records.catchEditor.species')} error={fieldState.error && errorText}>
      <View style={styles.chips}>
        {options.map(species => (
          <Chip
            key={species}
            label={formatSpecies(species)}
            isSelected={species === selectedSpecies}
            onPress={() => field.onChange(species)}
          />
        ))}
        <Chip icon={Search} label={t('records.catchEditor.otherSpecies')} onPress={() => setIsPickerOpen(true)} />
      </View>
      {isPickerOpen && (
        <SpeciesPicker
          selectedSpecies={selectedSpecies}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
