import type { ProfileDetails } from '@chakara/domain/account/profile'
import { getDefaultLandingCentre } from '@chakara/domain/regions/landingCentres'
import { Screen } from '@components/Layout/Screen'
import { SessionProvider } from '@features/Navigation/SessionProvider'
import { useAppServices } from '@hooks/useAppServices'
import { useHardwareBack } from '@hooks/useHardwareBack'
import { useOnlineEffect } from '@hooks/useOnlineEffect'
import { useSession } from '@hooks/useSession'
import { type ReactNode, useState } from 'react'

import { DetailsStep } from './DetailsStep'
import { DisclaimerStep } from './DisclaimerStep'
import { LocationStep } from './LocationStep'
import { StepHeader } from './StepHeader'
import { useProfileForm } from './useProfileForm'

const DEFAULT_DETAILS: ProfileDetails = {
  displayName: '',
  homeRegion: 'kerala',
  landingCentre: getDefaultLandingCentre('kerala'),
  units: 'km',
  recordKeeping: false
}

function ProfileSetupSteps(): ReactNode {
  const { sessionStore } = useAppServices()
  const { profileStore } = useSession()
  const form = useProfileForm(DEFAULT_DETAILS)
  const [step, setStep] = useState(1)
  const goToPreviousStep = (): void => setStep(step - 1)

  // When only the phone's copy of the profile is missing, the server's copy ends the setup.
  useOnlineEffect(() => profileStore.syncProfile())
  useHardwareBack(step > 1, goToPreviousStep)

  return (
    <Screen>
      <StepHeader step={step} onBack={step > 1 ? goToPreviousStep : () => sessionStore.getState().returnToSignIn()} />
      {step === 1 && <DetailsStep form={form} onContinue={() => setStep(2)} />}
      {step === 2 && <DisclaimerStep onAccept={() => setStep(3)} />}
      {step === 3 && <LocationStep saveProfile={() => profileStore.createProfile(form.getValues())} />}
    </Screen>
  )
}

export function ProfileSetupScreen(): ReactNode {
  return (
    <SessionProvider>
      <ProfileSetupSteps />
    </SessionProvider>
  )
}
