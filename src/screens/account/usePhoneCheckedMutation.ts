import { useNavigation } from '@react-navigation/native';

import { hasApiErrorCode } from '../../api/apiError';
import { useAccount } from '../../hooks/accountQueries';
import { type ServerMutation, useServerMutation } from '../../hooks/useServerMutation';
import type { Services } from '../../services/createServices';

/** A server mutation that opens the phone check when the server asks for one. */
export function usePhoneCheckedMutation<Variables>(
  callServer: (services: Services, variables: Variables) => Promise<void>,
  onSuccess?: () => void,
): ServerMutation<Variables> {
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const mutation = useServerMutation(callServer, {
    onSuccess,
    onError: error => {
      if (hasApiErrorCode(error, 'phoneCheckRequired')) {
        navigation.navigate('PhoneCheck');
      }
    },
  });
  const isErrorResolved =
    hasApiErrorCode(mutation.error, 'phoneCheckRequired') && !account?.isPhoneCheckRequired;
  return isErrorResolved ? { ...mutation, error: null } : mutation;
}
