import type { AdvisoryType } from '@chakara/domain/advisories/advisory'
import type { NoZonesReason } from '@chakara/domain/advisories/zoneAvailability'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Cloudy from 'lucide-react-native/icons/cloudy'
import FishOff from 'lucide-react-native/icons/fish-off'
import FishSymbol from 'lucide-react-native/icons/fish-symbol'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up'
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal'

export const ADVISORY_ICONS: Record<AdvisoryType, LucideIcon> = {
  pfz: FishSymbol,
  bloom: TriangleAlert,
  current: WavesHorizontal,
  tide_note: WavesArrowUp,
  warning: OctagonAlert,
  no_pfz: FishOff
}

export const NO_ZONES_ICONS: Record<NoZonesReason, LucideIcon> = {
  cloud_cover: Cloudy,
  fishing_ban: Ban,
  not_published: Clock,
  not_downloaded: CloudOff
}
