import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createWeatherRouter(_dependencies: AppDependencies): Router {
  return Router()
}
