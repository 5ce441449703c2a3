import type { NotificationSettings, User } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { toast } from '@/components/ui/overlays';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useProfileText } from '@/i18n/profile';
import { api } from '@/services/api';
import { onForeground } from '@/services/foreground';
import { alertsBlocked, turnOnAlerts } from '@/services/push/alerts';
import { updateUser } from '@/stores/session';

type Setting = keyof NotificationSettings;
const settings: Setting[] = ['mail', 'foundationNews', 'deadlines'];

function SettingSwitch({ setting, saved }: { setting: Setting; saved: boolean }): ReactElement {
  const t = useProfileText();
  const flip = useAction(
    async () => updateUser(await api.updateMe({ body: { notifications: { [setting]: !saved } } })),
    {
      onError: ({ message }) => toast(message, 'danger'),
    },
  );
  return (
    <SwitchRow
      label={t(setting)}
      detail={t(`${setting}Detail`)}
      value={flip.busy ? !saved : saved}
      onChange={() => void flip.run()}
    />
  );
}

export function NotificationSection({ user }: { user: User }): ReactElement {
  const t = useProfileText();
  const [blocked, setBlocked] = useState(false);

  useEffect(() => {
    const check = (): void => void alertsBlocked().then(setBlocked, console.warn);
    check();
    return onForeground(check);
  }, []);

  return (
    <Section title={t('notifications')}>
      {blocked && (
        <Banner
          tone="warning"
          message={t('alertsOff')}
          action={{
            label: t('turnOn'),
            onPress: () => void turnOnAlerts().then(alertsBlocked).then(setBlocked, console.warn),
          }}
        />
      )}
      <View>
        {settings.map((setting) => (
          <SettingSwitch key={setting} setting={setting} saved={user.notifications[setting]} />
        ))}
      </View>
    </Section>
  );
}
