import { MAX_BODY_LENGTH, MAX_SOURCE_AGENCY_LENGTH, MAX_TITLE_LENGTH } from '@chakara/domain/advisories/advisory'
import { FormTextField } from '@components/Form/FormTextField'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { FieldGroupProps } from './formTypes'

export function TextFields({ control }: FieldGroupProps): ReactNode {
  const { t } = useTranslation()

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('editorConsole.form.title')}
        errorText={t('editorConsole.form.titleError', { limit: MAX_TITLE_LENGTH })}
        contextMenuHidden={false}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('editorConsole.form.body')}
        errorText={t('editorConsole.form.bodyError', { limit: MAX_BODY_LENGTH })}
        contextMenuHidden={false}
        isOptional
        multiline
      />
      <FormTextField
        control={control}
        name="sourceAgency"
        label={t('editorConsole.form.sourceAgency')}
        errorText={t('editorConsole.form.sourceAgencyError', { limit: MAX_SOURCE_AGENCY_LENGTH })}
        contextMenuHidden={false}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  )
}
