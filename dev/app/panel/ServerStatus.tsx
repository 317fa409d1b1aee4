import { Notice } from '@/src/components/ui';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { DEV_SERVER_URL, fetchDevServerStatus } from '../devServer';

export function ServerStatus(): ReactNode {
  const { data: status, refetch } = useQuery({
    queryKey: ['devServerStatus'],
    queryFn: fetchDevServerStatus,
    staleTime: 0,
    enabled: useIsFocused(),
  });

  if (!status) return <Notice message="Checking the dev server…" detail={DEV_SERVER_URL} />;
  if (!status.isReady) {
    const action = { label: 'Check again', onPress: refetch };
    return <Notice color="warning" message="The dev server is down." detail={status.message} action={action} />;
  }
  const action = { label: 'Open the dev inbox', onPress: () => Linking.openURL(`${DEV_SERVER_URL}/dev/inbox`) };
  return <Notice color="positive" message="The dev server is running." detail={DEV_SERVER_URL} action={action} />;
}
