import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { hasApiErrorCode } from '../../api/apiError';
import { useAccount } from '../../hooks/accountQueries';
import { type ServerMutation, useServerMutation } from '../../hooks/useServerMutation';
import type { Services } from '../../services/createServices';

/** Opens the phone check when the server asks for one, and repeats the call once it has passed. */
export function usePhoneCheckedMutation<Variables>(
  callServer: (services: Services, variables: Variables) => Promise<void>,
  onSuccess?: () => void,
): ServerMutation<Variables> {
  const navigation = useNavigation();
  const isPhoneConfirmed = useAccount().data?.isPhoneCheckRequired === false;
  const mutation = useServerMutation(callServer, {
    onSuccess,
    onError: error => {
      if (hasApiErrorCode(error, 'phoneCheckRequired')) {
        navigation.navigate('PhoneCheck');
      }
    },
  });

  const retryRefusedCall = useEffectEvent(() => mutation.retryIfFailedWith('phoneCheckRequired'));
  useEffect(() => {
    if (isPhoneConfirmed) {
      retryRefusedCall();
    }
  }, [isPhoneConfirmed]);

  return mutation;
}
