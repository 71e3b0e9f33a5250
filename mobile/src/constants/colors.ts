const BRAND_COLORS = {
  brand: '#14213A',
  brandRaised: '#303C54',
  brandAccent: '#5B8CC4',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B4C0D6',
  dangerOnBrand: '#FF8A80',
  cautionFill: '#F5B81C',
  scrim: 'rgba(5, 10, 20, 0.55)'
}

export const DAY_COLORS = {
  ...BRAND_COLORS,
  text: '#14213A',
  textMuted: '#566074',
  canvas: '#F3F5F8',
  surface: '#FFFFFF',
  border: '#D9DEE6',
  inputFill: '#E9ECF2',
  selectedSegment: '#FFFFFF',
  switchTrack: '#8690A3',
  primary: '#1560A8',
  primaryTint: '#E1EDF9',
  primaryMuted: '#B9D3EC',
  onPrimary: '#FFFFFF',
  pfz: '#0B7A62',
  pfzTint: '#DCF3EC',
  bloom: '#A8420F',
  bloomTint: '#FBE9DF',
  current: '#5B48B8',
  currentTint: '#ECE9FA',
  caution: '#7A4F00',
  cautionTint: '#FFF3D1',
  cautionMuted: '#FBE2A0',
  danger: '#B3261E',
  dangerTint: '#FCE4E2',
  sun: '#B87A00',
  chartShelf: '#DCEFF7',
  chartDepth200: '#B1D2E6',
  chartDepth1000: '#A7CAE2',
  chartDepth2000: '#9CC3DE',
  chartLand: '#F3EFE4',
  chartCoast: '#B9B29C',
  chartLabel: '#4D4A40',
  chartBoundary: '#B0407F'
}

export type Palette = typeof DAY_COLORS
export type ColorToken = keyof Palette

export const NIGHT_COLORS: Palette = {
  ...BRAND_COLORS,
  text: '#E8ECF4',
  textMuted: '#9AA6BC',
  canvas: '#0B1220',
  surface: '#141D30',
  border: '#26324A',
  inputFill: '#1E2940',
  selectedSegment: '#3A4865',
  switchTrack: '#66738C',
  primary: '#7DB8F2',
  primaryTint: '#17304D',
  primaryMuted: '#34547A',
  onPrimary: '#0B1220',
  pfz: '#4FD1AE',
  pfzTint: '#10352F',
  bloom: '#FFA070',
  bloomTint: '#3D2213',
  current: '#B3A6F5',
  currentTint: '#272148',
  caution: '#F5C95A',
  cautionTint: '#382C0C',
  cautionMuted: '#725A1E',
  danger: '#FF8A80',
  dangerTint: '#431B1A',
  sun: '#F5C95A',
  chartShelf: '#16263D',
  chartDepth200: '#0E1A2C',
  chartDepth1000: '#0C1728',
  chartDepth2000: '#0A1423',
  chartLand: '#2A3040',
  chartCoast: '#4A5266',
  chartLabel: '#B4BCCB',
  chartBoundary: '#E58BBF'
}

/** Pairs of a foreground and a background colour for badges, tiles and banners. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'inputFill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  pfz: { foreground: 'pfz', background: 'pfzTint' },
  bloom: { foreground: 'bloom', background: 'bloomTint' },
  current: { foreground: 'current', background: 'currentTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' }
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>

export type Tone = keyof typeof TONES
