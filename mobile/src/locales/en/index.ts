import { activeTrip } from './activeTrip'
import { advisories } from './advisories'
import { alerts } from './alerts'
import { boundary } from './boundary'
import { chart } from './chart'
import { common } from './common'
import { editorConsole } from './editorConsole'
import { errors } from './errors'
import { form } from './form'
import { help } from './help'
import { home } from './home'
import { map } from './map'
import { measurements } from './measurements'
import { profile } from './profile'
import { recordKeeping } from './recordKeeping'
import { records } from './records'
import { regions } from './regions'
import { safety } from './safety'
import { settings } from './settings'
import { signIn } from './signIn'
import { species } from './species'
import { speech } from './speech'
import { support } from './support'
import { tides } from './tides'
import { time } from './time'
import { trips } from './trips'
import { weather } from './weather'

export const en = {
  activeTrip,
  advisories,
  alerts,
  boundary,
  chart,
  common,
  editorConsole,
  errors,
  form,
  help,
  home,
  map,
  measurements,
  profile,
  recordKeeping,
  records,
  regions,
  safety,
  settings,
  signIn,
  species,
  speech,
  support,
  tides,
  time,
  trips,
  weather
}

export type Translations = typeof en
