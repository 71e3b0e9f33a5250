import { registerRootComponent } from 'expo'

import { App } from './src/App'
import { createNativeDependencies } from './src/infrastructure/native/createNativeDependencies'
import { createAppServices } from './src/stores/appServices'

const services = createAppServices(createNativeDependencies())

registerRootComponent(() => <App services={services} />)
