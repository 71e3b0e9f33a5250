export const errors = {
  crashTitle: 'Something went wrong',
  crashText: 'Chakara could not show this screen. What you saved is still on this phone.',
  notFoundTitle: 'This page does not exist',
  notFoundText: 'The link may be old or mistyped.',
  backToApp: 'Back to Chakara'
}
