import type { Position } from '@chakara/domain/geo/position'
import { SPACING } from '@constants/layout'
import { useDiscardDialog } from '@hooks/useDiscardDialog'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../Buttons/Button'
import { PositionFields } from '../Form/PositionFields'
import { usePositionInput } from '../Form/usePositionInput'
import { ActionBar } from '../Layout/ActionBar'
import { ModalScreen } from '../Sheets/ModalScreen'
import { Chart } from './Chart'

type PositionPickerProps = {
  title: string
  initialPosition: Position | null
  /** The centre of the chart when `initialPosition` is `null`. */
  defaultCentre: Position
  isLimitedToChart?: boolean
  /** Called after `onClose`. */
  onConfirm: (position: Position) => void
  onClose: () => void
}

/** A full-screen chart on which the user taps or types one position. */
export function PositionPicker(props: PositionPickerProps): ReactNode {
  const { title, initialPosition, defaultCentre, isLimitedToChart = false, onConfirm, onClose } = props
  const { t } = useTranslation()
  const input = usePositionInput(initialPosition, isLimitedToChart)
  const confirmDiscard = useDiscardDialog()

  async function requestClose(): Promise<void> {
    if (!input.isDirty || (await confirmDiscard())) onClose()
  }

  function confirmPosition(): void {
    const position = input.validate()
    if (!position) return

    onClose()
    onConfirm(position)
  }

  return (
    <ModalScreen title={title} subtitle={t('form.position.hint')} onClose={requestClose}>
      <Chart
        focusPositions={[initialPosition ?? defaultCentre]}
        markedPosition={input.position}
        onPress={input.setPosition}
      />
      <View style={styles.fields}>
        <PositionFields input={input} />
      </View>
      <ActionBar>
        <Button label={t('form.position.confirm')} onPress={confirmPosition} />
      </ActionBar>
    </ModalScreen>
  )
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
})
