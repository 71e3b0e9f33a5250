import type { Advisory, AdvisoryStatus } from '@chakara/domain/advisories/advisory'
import { advisoryFormSchema, type AdvisoryFormValues } from '@chakara/domain/editing/advisoryForm'
import { Badge } from '@components/Elements/Badge'
import { FormLayout } from '@components/Form/FormLayout'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { Notice } from '@components/States/Notice'
import type { Tone } from '@constants/colors'
import { zodResolver } from '@hookform/resolvers/zod'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AdvisoryFormActions } from './AdvisoryFormActions'
import { CategoryFields } from './CategoryFields'
import { GeometryField } from './GeometryField'
import { TextFields } from './TextFields'
import { TypeSpecificFields } from './TypeSpecificFields'
import { ValidityFields } from './ValidityFields'

const STATUS_TONES: Record<AdvisoryStatus, Tone> = { draft: 'primary', published: 'pfz', withdrawn: 'neutral' }

type AdvisoryFormProps = {
  /** `null` for a new advisory. */
  advisory: Advisory | null
  defaultValues: AdvisoryFormValues
}

export function AdvisoryForm({ advisory, defaultValues }: AdvisoryFormProps): ReactNode {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(advisoryFormSchema), defaultValues })
  const { control } = form
  const { submitCount } = useFormState({ control })

  return (
    <Screen>
      <ScreenHeader title={t(advisory ? 'editorConsole.form.editTitle' : 'editorConsole.form.newTitle')}>
        {advisory && (
          <Badge tone={STATUS_TONES[advisory.status]} label={t(`editorConsole.status.${advisory.status}`)} />
        )}
      </ScreenHeader>
      <FormLayout submitCount={submitCount} footer={<AdvisoryFormActions form={form} advisory={advisory} />}>
        {advisory?.status === 'published' && (
          <Notice tone="primary" icon={Info} message={t('editorConsole.form.publishedHint')} />
        )}
        <CategoryFields control={control} />
        <GeometryField control={control} />
        <TypeSpecificFields control={control} />
        <ValidityFields control={control} />
        <TextFields control={control} />
      </FormLayout>
    </Screen>
  )
}
