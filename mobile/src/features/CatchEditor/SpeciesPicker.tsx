import { searchSpecies } from '@chakara/domain/catches/speciesSearch'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { TextField } from '@components/Form/TextField'
import { ListRow } from '@components/Layout/ListRow'
import { ModalScreen } from '@components/Sheets/ModalScreen'
import { SPACING } from '@constants/layout'
import { useSpeciesFormat } from '@features/RecordKeeping/useSpeciesFormat'
import { createStyleHook } from '@hooks/useAppearance'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

type SpeciesPickerProps = {
  selectedSpecies: string
  /** Called after `onClose`, with the English name of a listed species or with free text. */
  onSelect: (species: string) => void
  onClose: () => void
}

export function SpeciesPicker({ selectedSpecies, onSelect, onClose }: SpeciesPickerProps): ReactNode {
  const styles = useStyles()
  const { t } = useTranslation()
  const formatSpecies = useSpeciesFormat()
  const [query, setQuery] = useState('')
  const { listedNames, freeText } = searchSpecies(query, speciesId => t(`species.${speciesId}`))

  function selectSpecies(species: string): void {
    onClose()
    onSelect(species)
  }

  return (
    <ModalScreen title={t('records.speciesPicker.title')} onClose={onClose}>
      <TextField
        label={t('records.speciesPicker.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      {/* The key scrolls each new result to the top. */}
      <ScrollView key={query} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {listedNames.map(species => (
          <ListRow
            key={species}
            onPress={() => selectSpecies(species)}
            aria-selected={species === selectedSpecies}
            hasChevron={false}
            trailing={species === selectedSpecies && <Icon icon={Check} color="primary" />}
          >
            <AppText isBold={species === selectedSpecies}>{formatSpecies(species)}</AppText>
          </ListRow>
        ))}
        {freeText !== null && (
          <ListRow
            onPress={() => selectSpecies(freeText)}
            hasChevron={false}
            leading={<Icon icon={Plus} color="primary" />}
          >
            <AppText color="primary" isBold>
              {t('records.speciesPicker.freeText', { name: freeText })}
            </AppText>
          </ListRow>
        )}
      </ScrollView>
    </ModalScreen>
  )
}

const useStyles = createStyleHook(colors => ({
  search: { borderBottomWidth: 1, borderColor: colors.border, padding: SPACING.lg }
}))
