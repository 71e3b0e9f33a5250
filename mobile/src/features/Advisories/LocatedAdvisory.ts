import type { AdvisoryWithCourse } from '@chakara/domain/advisories/proximity'
import type { LandingCentre } from '@chakara/domain/regions/landingCentres'

/** `course` is measured from `origin`. Its distance is 0 when `origin` is inside the advisory's polygon. */
export type LocatedAdvisory = AdvisoryWithCourse & { origin: LandingCentre }
