import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { CheckboxRow } from '@components/Form/CheckboxRow'
import { Field } from '@components/Form/Field'
import { FormLayout } from '@components/Form/FormLayout'
import { ActionBar } from '@components/Layout/ActionBar'
import { SPACING } from '@constants/layout'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DisclaimerText } from './DisclaimerText'

export function DisclaimerStep({ onAccept }: { onAccept: () => void }): ReactNode {
  const { t } = useTranslation()
  const [isAccepted, setIsAccepted] = useState(false)
  const [submitCount, setSubmitCount] = useState(0)

  return (
    <FormLayout
      submitCount={submitCount}
      contentStyle={styles.content}
      footer={
        <ActionBar>
          <Button
            label={t('common.continue')}
            onPress={isAccepted ? onAccept : () => setSubmitCount(submitCount + 1)}
          />
        </ActionBar>
      }
    >
      <AppText variant="title" role="heading">
        {t('profile.disclaimer.title')}
      </AppText>
      <DisclaimerText />
      <Field error={submitCount > 0 && !isAccepted ? t('profile.disclaimer.acceptError') : undefined}>
        <CheckboxRow variant="card" isChecked={isAccepted} onChange={setIsAccepted}>
          <AppText isBold>{t('profile.disclaimer.accept')}</AppText>
        </CheckboxRow>
      </Field>
    </FormLayout>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: 0 }
})
