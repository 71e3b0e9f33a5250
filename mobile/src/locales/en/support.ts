export const support = {
  title: 'Ask for help or training',
  openCount_one: '{{count}} open',
  openCount_other: '{{count}} open',
  intro: 'The Chakara team answers by e-mail to {{email}}. This is not for emergencies at sea.',
  category: 'What do you need?',
  categories: {
    onboarding: 'Help getting started',
    training: 'Training',
    problem: 'Help with a problem',
    deletion: 'Data deletion'
  },
  message: 'Message',
  messageError: 'Write a message of up to {{maxLength}} letters.',
  send: 'Send request',
  received: 'Request received',
  tickets: 'Your requests',
  noTickets: 'Requests you send appear here, with their status.',
  ticketsUnavailable: 'Your requests could not be loaded.',
  status: { open: 'Open', closed: 'Closed' },
  deletion: {
    title: 'Request data deletion',
    scopeTitle: 'Everything is deleted',
    scopeText: 'Your account, profile, boats, trips, catches and requests. They cannot be brought back.',
    timingTitle: 'Within 30 days',
    timingText: 'You can use Chakara until then. After that, this phone signs out and erases its copy.',
    alternativeTitle: 'Only want to hide your records?',
    alternativeText: 'Turn off record-keeping in Settings. That deletes nothing.',
    submit: 'Request deletion',
    confirmTitle: 'Delete all your data?',
    confirmMessage: 'Your account and all your records will be deleted within 30 days. This cannot be undone.',
    ticketMessage: 'Please delete my account and all my data.',
    receivedText:
      'Your account and all your data will be deleted by {{date}}. If you change your mind, tell us at once.',
    contact: 'Write to the team'
  }
}
