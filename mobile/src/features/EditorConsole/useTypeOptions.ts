import { ADVISORY_TYPES, type AdvisoryType } from '@chakara/domain/advisories/advisory'
import type { SelectOption } from '@components/Form/Select'
import { useTranslation } from 'react-i18next'

export function useTypeOptions(): SelectOption<AdvisoryType>[] {
  const { t } = useTranslation()

  return ADVISORY_TYPES.map(type => ({ value: type, label: t(`common.advisoryType.${type}`) }))
}
