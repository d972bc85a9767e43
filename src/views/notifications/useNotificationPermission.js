import {useQuery, useQueryClient} from '@tanstack/react-query';

import {
  canOpenSystemSettings,
  getNotificationPermission,
  openSystemSettings,
  requestNotificationPermission,
} from '../../native/notifications';

const queryKey = ['notificationPermission'];

/**
 * `status` is read again whenever the app comes back, as from the system's settings.
 * `turnOn` asks, or else opens those settings. It is undefined where neither can help.
 */
const useNotificationPermission = () => {
  const queryClient = useQueryClient();
  const {data: status} = useQuery({
    queryKey,
    queryFn: getNotificationPermission,
    staleTime: 0,
    networkMode: 'always',
    meta: {fleeting: true},
  });

  const ask = async () =>
    queryClient.setQueryData(queryKey, await requestNotificationPermission());

  const remedies = {
    undetermined: ask,
    denied: canOpenSystemSettings ? openSystemSettings : undefined,
  };
  return {status, turnOn: remedies[status]};
};

export default useNotificationPermission;
