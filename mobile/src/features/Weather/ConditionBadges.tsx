import type { WeatherConditions } from '@chakara/domain/weather/forecast'
import { isStrongWind } from '@chakara/domain/weather/thresholds'
import { Badge } from '@components/Elements/Badge'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StrongWindBadge } from './StrongWindBadge'
import { getWaveTone } from './waveTone'

export function ConditionBadges({ conditions }: { conditions: WeatherConditions }): ReactNode {
  const { t } = useTranslation()
  const waveTone = getWaveTone(conditions.waveHeightM)

  return (
    <>
      {isStrongWind(conditions.windSpeedMps) && <StrongWindBadge />}
      {waveTone && (
        <Badge
          tone={waveTone}
          icon={Waves}
          label={t(waveTone === 'danger' ? 'weather.highWaves' : 'weather.roughSea')}
        />
      )}
    </>
  )
}
