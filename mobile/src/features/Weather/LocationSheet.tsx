import { listActiveZones } from '@chakara/domain/advisories/proximity'
import { OptionSheet, type SheetOption } from '@components/Sheets/OptionSheet'
import { ADVISORY_ICONS } from '@features/Advisories/advisoryIcons'
import { useAdvisories } from '@hooks/useAdvisories'
import { useCurrentTime } from '@hooks/useCurrentTime'
import { useLocationAccess } from '@hooks/useLocationAccess'
import { useMeasurementFormat } from '@hooks/useMeasurementFormat'
import { useViewedRegion } from '@hooks/useViewedRegion'
import { formatAdvisoryTitle } from '@locales/advisoryTitle'
import Anchor from 'lucide-react-native/icons/anchor'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

type LocationSheetProps = { selectedId: string; onSelect: (id: string) => void; onClose: () => void }

export function LocationSheet({ selectedId, onSelect, onClose }: LocationSheetProps): ReactNode {
  const { t } = useTranslation()
  const { formatDistance, formatDirection } = useMeasurementFormat()
  const { access } = useLocationAccess()
  const { regionId, landingCentre, nearbyRegionIds } = useViewedRegion()
  const { advisories } = useAdvisories(nearbyRegionIds)
  const currentTime = useCurrentTime()
  const regionCentreName = t('weather.location.regionCentre', { region: t(`regions.${regionId}`) })

  const options: SheetOption<string>[] = [
    access === 'denied'
      ? { value: 'regionCentre', label: regionCentreName, icon: Waves }
      : { value: 'position', label: t('weather.location.position'), icon: LocateFixed },
    {
      value: 'landingCentre',
      label: landingCentre.name,
      description: t('weather.location.landingCentre'),
      icon: Anchor
    },
    ...listActiveZones(advisories, landingCentre, currentTime).map(({ advisory, course }) => ({
      value: advisory.id,
      label: formatAdvisoryTitle(t, advisory),
      description: t('weather.location.zoneCourse', {
        distance: formatDistance(course.distanceKm).text,
        bearing: formatDirection(course.bearingDeg).text,
        place: landingCentre.name
      }),
      icon: ADVISORY_ICONS.pfz
    }))
  ]

  return (
    <OptionSheet
      title={t('weather.location.choose')}
      options={options}
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  )
}
