import { UNIT_SYSTEMS } from '@chakara/domain/numbers/units'
import { Button } from '@components/Buttons/Button'
import { AppText } from '@components/Elements/AppText'
import { Field } from '@components/Form/Field'
import { FormLayout } from '@components/Form/FormLayout'
import { SegmentedControl } from '@components/Form/SegmentedControl'
import { SwitchRow } from '@components/Form/SwitchRow'
import { ActionBar } from '@components/Layout/ActionBar'
import type { ReactNode } from 'react'
import { useController, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ProfileFields } from './ProfileFields'
import type { ProfileForm } from './useProfileForm'

export function DetailsStep({ form, onContinue }: { form: ProfileForm; onContinue: () => void }): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = form
  const { submitCount } = useFormState({ control })
  const units = useController({ control, name: 'units' }).field
  const recordKeeping = useController({ control, name: 'recordKeeping' }).field
  const unitOptions = UNIT_SYSTEMS.map(value => ({ value, label: t(`profile.unitOptions.${value}`) }))

  return (
    <FormLayout
      submitCount={submitCount}
      contentStyle={styles.content}
      footer={
        <ActionBar>
          <Button label={t('common.continue')} onPress={handleSubmit(onContinue)} />
        </ActionBar>
      }
    >
      <AppText variant="title" role="heading">
        {t('profile.detailsTitle')}
      </AppText>
      <ProfileFields form={form} />
      <Field label={t('profile.units')}>
        <SegmentedControl
          label={t('profile.units')}
          options={unitOptions}
          value={units.value}
          onChange={units.onChange}
        />
      </Field>
      <SwitchRow
        variant="bare"
        label={t('profile.recordKeeping')}
        description={t('profile.recordKeepingHint')}
        value={recordKeeping.value}
        onChange={recordKeeping.onChange}
      />
    </FormLayout>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 }
})
