import { type ProfileDetails, profileDetailsSchema } from '@chakara/domain/account/profile'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

export type ProfileForm = UseFormReturn<ProfileDetails, unknown, ProfileDetails>

export function useProfileForm(defaultValues: ProfileDetails): ProfileForm {
  return useForm({ resolver: zodResolver(profileDetailsSchema), defaultValues })
}
