import type { Notice } from '@scholarship/domain';
import { useEffect } from 'react';
import { container } from '@/navigation/container';
import { openNotice } from '@/navigation/openNotice';
import type { ScreenParams } from '@/navigation/types';
import { api } from '@/services/api';
import type { PushChannel } from '@/services/push/PushChannel';
import { onAlertTapped, showAlert } from '@/services/push/alerts';
import { socket } from '@/services/socket';
import { invalidateAll } from '@/stores/cache';
import { useSession } from '@/stores/session';

/** The form answers Submit with a receipt, which an alert would cover and repeat. */
function hasReceipt({ kind, foundationId }: Notice): boolean {
  const route = container.getCurrentRoute();
  const form = route?.name === 'ApplicationForm' && (route.params as ScreenParams['ApplicationForm']);
  return kind === 'status' && form && form.foundationId === foundationId;
}

export function useNoticeDelivery(channel: PushChannel): void {
  const token = useSession((session) => session.token);

  useEffect(() => (token ? socket.connect(token) : undefined), [token]);

  useEffect(() => {
    channel
      .register()
      .then((pushToken) => api.addPushToken({ body: { token: pushToken } }))
      // Refused or offline: notices still reach the inbox and refresh the screens.
      .catch(() => undefined);

    const stops = [
      channel.onNotification((notice) => {
        invalidateAll();
        if (!hasReceipt(notice)) showAlert(notice).catch(console.warn);
      }),
      onAlertTapped(openNotice),
    ];
    return () => stops.forEach((stop) => stop());
  }, [channel]);
}
