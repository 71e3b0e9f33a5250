export const TILES_ASSET: number = require('@assets/chart/chart.pmtiles')
export const GLYPHS_ASSET: number = require('@assets/chart/noto-sans-regular-0-255.pbf')
