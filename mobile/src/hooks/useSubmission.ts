import { createQueryClient } from '@infrastructure/cache/responseCache'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

export type Submission<Input> = { submit: (input: Input) => void; isSubmitting: boolean; error: unknown }

/** Tracks a request that the user waits for. `submit` does nothing while the previous one is running. */
export function useSubmission<Input = void>(sendRequest: (input: Input) => Promise<unknown>): Submission<Input> {
  // A client of its own makes the hook usable before sign-in, where no session supplies one.
  const [queryClient] = useState(createQueryClient)
  const { mutate, isPending, error } = useMutation({ mutationFn: sendRequest }, queryClient)

  function submit(input: Input): void {
    if (queryClient.isMutating() === 0) mutate(input)
  }

  return { submit, isSubmitting: isPending, error }
}
