import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createAdvisoryRouter(_dependencies: AppDependencies): Router {
  return Router()
}
