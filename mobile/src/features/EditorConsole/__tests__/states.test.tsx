import { screen } from '@testing-library/react-native'
import { ErrorResponse } from '@testSupport/fakeApi'
import { renderApp } from '@testSupport/renderApp'
import { pressControl, pullToRefresh } from '@testSupport/userActions'

import { buildDraft, renderEditor } from './support/renderEditor'

function rejectNextListRequest(app, status, code) {
  jest.spyOn(app.api.handlers, 'GET /advisories').mockRejectedValueOnce(new ErrorResponse(status, code))
}

describe('editor console states', () => {
  it.each(['/editor', '/editor/new'])('shows "Not allowed" to a fisher at %s', async url => {
    await renderApp(url)

    expect(screen.getByText('Not allowed')).toBeVisible()
  })

  it('replaces the list with "Not allowed" after a 403', async () => {
    const app = await renderEditor('/editor', [buildDraft()])
    rejectNextListRequest(app, 403, 'forbidden')

    await pullToRefresh()

    expect(screen.getByText('Not allowed')).toBeVisible()
    expect(screen.queryByText('Off Munambam')).toBeNull()
  })

  it('loads the list with a retry after starting offline', async () => {
    const app = await renderEditor('/editor', [buildDraft()], { isOnline: false })
    expect(screen.getByText('No signal')).toBeVisible()
    app.api.isReachable = true

    await pressControl('Try again')

    expect(screen.getByText('Kerala · 1 draft')).toBeVisible()
  })

  it('keeps the list and shows its age after a server error', async () => {
    const app = await renderEditor('/editor', [buildDraft()])
    rejectNextListRequest(app, 503, 'unavailable')

    await pullToRefresh()

    expect(screen.getByText('Last updated just now')).toBeVisible()
    expect(screen.getByText('Off Munambam')).toBeVisible()
  })

  it('shows "not found" for invalid route parameters', async () => {
    await renderEditor('/editor/unknown?status=deleted', [buildDraft()])

    expect(screen.getByText('Advisory not found')).toBeVisible()
  })
})
