import { Badge } from '@components/Elements/Badge'
import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

export function StrongWindBadge(): ReactNode {
  const { t } = useTranslation()

  return <Badge tone="caution" icon={Flag} label={t('safety.hazard.strongWind')} />
}
