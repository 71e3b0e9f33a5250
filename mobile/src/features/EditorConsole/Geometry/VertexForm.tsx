import type { Position } from '@chakara/domain/geo/position'
import { Button } from '@components/Buttons/Button'
import { PositionFields } from '@components/Form/PositionFields'
import { usePositionInput } from '@components/Form/usePositionInput'
import { ActionBar } from '@components/Layout/ActionBar'
import { SPACING } from '@constants/layout'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type VertexFormProps = {
  initialPosition: Position | null
  onConfirm: (position: Position) => void
  onCancel: () => void
}

export function VertexForm({ initialPosition, onConfirm, onCancel }: VertexFormProps): ReactNode {
  const { t } = useTranslation()
  const input = usePositionInput(initialPosition, true)

  function submitPosition(): void {
    const position = input.validate()
    if (position) onConfirm(position)
  }

  return (
    <>
      <View style={styles.fields}>
        <PositionFields input={input} contextMenuHidden={false} />
      </View>
      <ActionBar>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('form.position.confirm')} onPress={submitPosition} />
      </ActionBar>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }
})
