import type { AdvisoryInput } from '@chakara/domain/advisories/advisory'
import type { AdvisoryFormValues } from '@chakara/domain/editing/advisoryForm'
import type { UseFormReturn } from 'react-hook-form'

export type AdvisoryFormApi = UseFormReturn<AdvisoryFormValues, unknown, AdvisoryInput>

export type FieldGroupProps = Pick<AdvisoryFormApi, 'control'>
