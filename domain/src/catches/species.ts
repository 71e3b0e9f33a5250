/** A catch stores the English name, so a name must not change once released. Translations are keyed by the id. */
export const SPECIES_NAMES = {
  anchovy: 'Anchovy',
  barracuda: 'Barracuda',
  black_pomfret: 'Black pomfret',
  bombay_duck: 'Bombay duck',
  bullseye: 'Bullseye',
  catfish: 'Catfish',
  cobia: 'Cobia',
  crab: 'Crab',
  croaker: 'Croaker',
  cuttlefish: 'Cuttlefish',
  eel: 'Eel',
  emperor: 'Emperor',
  false_trevally: 'False trevally',
  flying_fish: 'Flying fish',
  frigate_tuna: 'Frigate tuna',
  goatfish: 'Goatfish',
  grouper: 'Grouper',
  hilsa: 'Hilsa',
  horse_mackerel: 'Horse mackerel',
  indian_mackerel: 'Indian mackerel',
  indian_salmon: 'Indian salmon',
  lesser_sardine: 'Lesser sardine',
  little_tuna: 'Little tuna',
  lizardfish: 'Lizardfish',
  lobster: 'Lobster',
  mahi_mahi: 'Mahi-mahi',
  marlin: 'Marlin',
  mullet: 'Mullet',
  needlefish: 'Needlefish',
  octopus: 'Octopus',
  oil_sardine: 'Oil sardine',
  paste_shrimp: 'Paste shrimp',
  prawn: 'Prawn',
  queenfish: 'Queenfish',
  ray: 'Ray',
  red_snapper: 'Red snapper',
  ribbonfish: 'Ribbonfish',
  sailfish: 'Sailfish',
  scad: 'Scad',
  sea_bass: 'Sea bass',
  seer_fish: 'Seer fish',
  shark: 'Shark',
  silver_pomfret: 'Silver pomfret',
  silverbelly: 'Silverbelly',
  skipjack_tuna: 'Skipjack tuna',
  sole: 'Sole',
  squid: 'Squid',
  threadfin_bream: 'Threadfin bream',
  tiger_prawn: 'Tiger prawn',
  trevally: 'Trevally',
  whiting: 'Whiting',
  wolf_herring: 'Wolf herring',
  yellowfin_tuna: 'Yellowfin tuna'
}

export type SpeciesId = keyof typeof SPECIES_NAMES
export const SPECIES_IDS = Object.keys(SPECIES_NAMES) as SpeciesId[]

// Keyboards for Indian scripts differ in whether they insert the zero-width non-joiner and joiner.
const IGNORED_CHARACTER_PATTERN = /[\s-]|\u200c|\u200d/g

/** Returns a form for comparing names, without letter case, spacing and hyphens. */
export function normalizeSpeciesName(name: string): string {
  return name.normalize().toLowerCase().replace(IGNORED_CHARACTER_PATTERN, '')
}

const SPECIES_ID_BY_NORMALIZED_NAME = new Map(SPECIES_IDS.map(id => [normalizeSpeciesName(SPECIES_NAMES[id]), id]))

/** Returns `undefined` when `name` is not the English name of a listed species. */
export function findSpeciesId(name: string): SpeciesId | undefined {
  return SPECIES_ID_BY_NORMALIZED_NAME.get(normalizeSpeciesName(name))
}

/** Returns the English name of a listed species however it is spelt, and free text unchanged. */
export function getCanonicalSpeciesName(name: string): string {
  const speciesId = findSpeciesId(name)

  return speciesId ? SPECIES_NAMES[speciesId] : name
}
