export { WeatherScreen as default } from '@features/Weather/WeatherScreen'
