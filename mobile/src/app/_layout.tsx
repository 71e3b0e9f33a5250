export { RootErrorBoundary as ErrorBoundary } from '@features/Errors/RootErrorBoundary'
export { RootLayout as default } from '@features/Navigation/RootLayout'
