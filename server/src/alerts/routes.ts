import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createAlertRouter(_dependencies: AppDependencies): Router {
  return Router()
}
