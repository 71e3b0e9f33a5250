import { Touchable } from '@components/Buttons/Touchable'
import { AppText } from '@components/Elements/AppText'
import { Icon } from '@components/Elements/Icon'
import { useInputStyles } from '@components/Form/useInputStyles'
import { OptionSheet } from '@components/Sheets/OptionSheet'
import { SPACING } from '@constants/layout'
import { joinFacts } from '@features/Advisories/factText'
import { useLocationAccess } from '@hooks/useLocationAccess'
import Anchor from 'lucide-react-native/icons/anchor'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { TidesResult } from './useTides'

type StationPickerProps = { tides: TidesResult; onSelect: (stationId: string) => void }

export function StationPicker({ tides, onSelect }: StationPickerProps): ReactNode {
  const { station, selectableStations, formatStationDistance } = tides
  const { t } = useTranslation()
  const inputStyles = useInputStyles()
  const { access } = useLocationAccess()
  const [isOpen, setIsOpen] = useState(false)
  if (selectableStations.length === 0) return null

  const title = t('tides.station.choose')
  const distance = station && formatStationDistance(station)
  const isNearest = access === 'granted' && station?.id === selectableStations[0]?.id

  return (
    <>
      <Touchable
        aria-label={station ? t('tides.station.label', { station: station.name, distance }) : title}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.field]}
      >
        <Icon icon={Anchor} size={20} />
        <View style={styles.texts}>
          <AppText isBold>{station?.name ?? title}</AppText>
          <AppText variant="small" color="textMuted">
            {joinFacts([isNearest && t('tides.station.nearest'), distance])}
          </AppText>
        </View>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={selectableStations.map(option => ({
            value: option.id,
            label: option.name,
            description: formatStationDistance(option),
            icon: Anchor
          }))}
          selectedValue={station?.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  texts: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.xs
  }
})
