import { joinFacts } from '../factText'

describe('joinFacts', () => {
  it('allows a line break only between short facts', () => {
    expect(joinFacts(['32 m deep', null, 'until Thu 23:59']).split(' ')).toHaveLength(2)
  })

  it('allows line breaks within a long fact', () => {
    expect(joinFacts(['Off Kochi (Thoppumpady)'])).toBe('Off Kochi (Thoppumpady)')
  })
})
