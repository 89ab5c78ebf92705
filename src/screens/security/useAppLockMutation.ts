import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useReloadSecureStorage } from '../../hooks/accountQueries';
import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';

/** Reloads the lock after a failure too, since a wrong password changes its failure count. */
export function useAppLockMutation<Variables = void>(
  changeLock: (services: Services, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const services = useServices();
  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (variables: Variables) => changeLock(services, variables),
    onSettled: useReloadSecureStorage(),
  });
}
