import type { Notice } from '@scholarship/domain';
import { useEffect } from 'react';
import { openNotice } from '@/navigation/openNotice';
import { api } from '@/services/api';
import type { PushChannel } from '@/services/push/PushChannel';
import { onAlertTapped, showAlert } from '@/services/push/alerts';
import { socket } from '@/services/socket';
import { invalidateAll } from '@/stores/cache';
import { useSession } from '@/stores/session';

/** The screen has already answered the student's own move, and an alert would cover that and repeat it. */
const ownMoves: Notice['status'][] = ['submitted', 'withdrawn'];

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
        if (!ownMoves.includes(notice.status)) showAlert(notice).catch(console.warn);
      }),
      onAlertTapped(openNotice),
    ];
    return () => stops.forEach((stop) => stop());
  }, [channel]);
}
