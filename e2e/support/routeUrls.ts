import { readdirSync } from 'node:fs'

/**
 * Returns the URL of every route file in `routeDirectory`. `ids` has an id for each kind of `[id]` route: `trip`,
 * `vessel`, `catch` and `advisory`.
 */
export function listRouteUrls(routeDirectory, ids) {
  const idsByParent = { ...ids, 'active-trip': ids.trip, advisories: ids.advisory, editor: ids.advisory }

  function insertId(_match, parent) {
    if (!idsByParent[parent]) throw new Error(`listRouteUrls has no id for the route "${parent}/[id]"`)

    return `${parent}/${idsByParent[parent]}`
  }

  return readdirSync(routeDirectory, { recursive: true })
    .filter(filePath => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(filePath => `/${filePath.replaceAll(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`)
    .map(url => url.replace(/([\w-]+)\/\[id\]/, insertId))
}
