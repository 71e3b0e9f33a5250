import { describe, expect, it } from 'vitest'

import { runSupportQuery } from '../../__tests__/support/supportRole'
import { setUpTestDatabase, startTestServer } from '../../__tests__/support/testServer'

const database = setUpTestDatabase()
const email = 'fisher@example.com'

/** Creates a deletion ticket at 01:30 IST on 9 January 2027. */
async function startWithTicket() {
  const server = await startTestServer(database)
  server.clock.currentTime = Date.parse('2027-01-08T20:00:00Z')
  const user = await server.signInTestUser({ email })
  const { body: ticket } = await user.api.post('/tickets').send({ category: 'deletion', message: 'Delete my data' })

  return { user, ticket }
}

describe('open_tickets', () => {
  it('lists a ticket with the e-mail address and a due date 30 IST days later', async () => {
    const { ticket } = await startWithTicket()

    expect(await runSupportQuery(database, 'TABLE open_tickets')).toMatchObject([
      { id: ticket.id, email, category: 'deletion', message: 'Delete my data', due_date: '2027-02-08' }
    ])
  })

  it('omits a closed ticket', async () => {
    const { ticket } = await startWithTicket()

    await runSupportQuery(database, 'SELECT close_ticket($1)', [ticket.id])

    expect(await runSupportQuery(database, 'TABLE open_tickets')).toEqual([])
  })
})

describe('close_ticket', () => {
  it('changes the status that the user sees', async () => {
    const { user, ticket } = await startWithTicket()

    await runSupportQuery(database, 'SELECT close_ticket($1)', [ticket.id])

    expect((await user.api.get('/tickets')).body.tickets).toMatchObject([{ status: 'closed' }])
  })
})

describe('set_user_role', () => {
  async function listRoles() {
    return (await database.pool.query('SELECT role FROM public.users')).rows.map(row => row.role)
  }

  it('accepts arguments with other letter case and surrounding spaces', async () => {
    await startWithTicket()

    await runSupportQuery(database, "SELECT set_user_role(' Fisher@Example.com ', 'Editor')")

    expect(await listRoles()).toEqual(['editor'])
  })

  it('ignores a temporary table named users', async () => {
    await startWithTicket()

    await runSupportQuery(
      database,
      `CREATE TEMPORARY TABLE users (id uuid, email text, role text) ON COMMIT DROP;
       SELECT set_user_role('fisher@example.com', 'editor')`
    )

    expect(await listRoles()).toEqual(['editor'])
  })
})

describe('invalid argument', () => {
  it.each([
    [
      "close_ticket('00000000-0000-0000-0000-000000000001')",
      "No ticket has the id '00000000-0000-0000-0000-000000000001'"
    ],
    ["set_user_role('fisher@example.com', 'admin')", "role must be fisher or editor, received 'admin'"],
    ["set_user_role('other@example.com', 'editor')", "No user has the e-mail address 'other@example.com'"],
    ["delete_account('%')", "No user has the e-mail address '%'"]
  ])('is named in the error of %s', async (call, expectedMessage) => {
    await startWithTicket()

    await expect(runSupportQuery(database, `SELECT ${call}`)).rejects.toThrow(expectedMessage)
  })
})

describe('privileges', () => {
  it.each(['trips', 'catches'])('deny the support role reading %s', async tableName => {
    await expect(runSupportQuery(database, `TABLE ${tableName}`)).rejects.toThrow('permission denied')
  })

  it('give the support role access to open tickets and diagnostic reports only', async () => {
    const { rows } = await database.pool.query(
      `SELECT relname FROM pg_class
       WHERE relnamespace = 'public'::regnamespace
         AND has_table_privilege('chakara_support', oid, 'SELECT, INSERT, UPDATE, DELETE, TRUNCATE')
       ORDER BY relname`
    )

    expect(rows.map(row => row.relname)).toEqual(['diagnostic_reports', 'open_tickets'])
  })

  it('deny PUBLIC every SECURITY DEFINER function', async () => {
    const { rows } = await database.pool.query(
      "SELECT DISTINCT has_function_privilege('public', oid, 'EXECUTE') AS is_executable FROM pg_proc WHERE prosecdef"
    )

    expect(rows).toEqual([{ is_executable: false }])
  })

  it('fix the search_path of every SECURITY DEFINER function', async () => {
    const { rows } = await database.pool.query('SELECT DISTINCT proconfig FROM pg_proc WHERE prosecdef')

    expect(rows).toEqual([{ proconfig: ['search_path=public, pg_temp'] }])
  })
})
