import { createApp } from '../../createApp'
import { TEST_TOKEN_SECRET } from './testServer'

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`)

    return handle.stack ? listRoutes(handle) : []
  })
}

/** "METHOD /path" for each route. This app receives no request, so it needs no working dependencies. */
export const ALL_ROUTES = listRoutes(createApp({ pool: {}, tokenSecret: TEST_TOKEN_SECRET }).router)
