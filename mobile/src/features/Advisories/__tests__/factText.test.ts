import { joinFacts } from '../factText'

describe('joinFacts', () => {
  it('allows a line break only between short facts with a number', () => {
    expect(joinFacts(['32 m deep', null, 'until Thu 23:59']).split(' ')).toHaveLength(2)
  })

  it.each(['High waves', 'Last updated 4 min ago'])('allows line breaks within "%s"', fact => {
    expect(joinFacts([fact])).toBe(fact)
  })
})
