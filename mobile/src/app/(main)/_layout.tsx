export { MainLayout as default } from '@features/Navigation/MainLayout'
