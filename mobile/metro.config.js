const { getDefaultConfig } = require('expo/metro-config')

// Omits the Material Symbols font (1 MB) and its glyph table, which only expo-router's native tabs use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1'

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('pmtiles', 'pbf')
// Without `module`, @hookform/resolvers/zod resolves to CommonJS and requires a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main']

module.exports = config
