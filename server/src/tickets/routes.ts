import { Router } from 'express'

import type { AppDependencies } from '../AppDependencies'

export function createTicketRouter(_dependencies: AppDependencies): Router {
  return Router()
}
