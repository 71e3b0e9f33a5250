export { EditVesselScreen as default } from '@features/VesselEditor/EditVesselScreen'
