import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createTideRouter(_dependencies: AppDependencies): Router {
  return Router()
}
