import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createRecordRouter(_dependencies: AppDependencies): Router {
  return Router()
}
