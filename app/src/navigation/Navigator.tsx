import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@scholarship/domain';
import { useEffect, type ReactElement } from 'react';
import { Sidebar } from '@/components/shell/Sidebar';
import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { useWide } from '@/hooks/useWide';
import type { Audience } from './entry';
import { componentOf } from './lazyScreen';
import { prefetchScreens } from './prefetchScreens';
import { screensOf } from './registry';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs({ role }: { role: Role }): ReactElement {
  const sidebar = useWide() && role !== 'student';
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: sidebar ? 'left' : 'bottom' }}
      tabBar={(props) => (sidebar ? <Sidebar {...props} /> : <TabBar {...props} />)}
    >
      {screensOf(role).tabs.map((entry) => (
        <Tab.Screen key={entry.name} name={entry.name} component={componentOf(entry)} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator({ audience }: { audience: Audience }): ReactElement {
  useEffect(() => {
    const { tabs, stack } = screensOf(audience);
    return prefetchScreens([...tabs, ...stack]);
  }, [audience]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {audience !== 'guest' && <Stack.Screen name="Tabs">{() => <Tabs role={audience} />}</Stack.Screen>}
      {screensOf(audience).stack.map((entry) => (
        <Stack.Screen key={entry.name} name={entry.name} component={componentOf(entry)} getId={idOf} />
      ))}
    </Stack.Navigator>
  );
}

/** A notice about another application opens a screen of its own, rather than reusing the state of the one in view. */
const idOf = ({ params }: { params?: { id?: string } }): string | undefined => params?.id;
