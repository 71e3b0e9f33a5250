export { NewVesselScreen as default } from '@features/VesselEditor/NewVesselScreen'
