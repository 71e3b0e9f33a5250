import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createDiagnosticRouter(_dependencies: AppDependencies): Router {
  return Router()
}
