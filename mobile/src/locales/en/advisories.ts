export const advisories = {
  validity: {
    active: 'until {{time}}',
    upcoming: 'Starts {{time}}',
    expired: 'Ended {{time}}',
    expiredYesterday: 'Ended yesterday'
  },
  summary: {
    depth: '{{depth}} deep',
    bloom: { low: 'Low bloom', moderate: 'Moderate bloom', high: 'High bloom' },
    current: '{{speed}} towards {{direction}}',
    currentDirection: 'Towards {{direction}}',
    reason: { cloud_cover: 'Cloud cover', fishing_ban: 'Fishing ban' }
  }
}
