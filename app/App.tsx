import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStartup } from '@/hooks/useStartup';
import { RoleGate } from '@/navigation/RoleGate';
import { localPushChannel } from '@/services/push/localPushChannel';
import type { PushChannel } from '@/services/push/PushChannel';

void SplashScreen.preventAutoHideAsync();

export default function App({ pushChannel = localPushChannel }: { pushChannel?: PushChannel }): ReactElement | null {
  const ready = useStartup();

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <RoleGate pushChannel={pushChannel} />
    </SafeAreaProvider>
  );
}
