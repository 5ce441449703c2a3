import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { IconName } from '@/components/ui/Icon';
import { tabIcons, type TabName } from '@/navigation/tabs';

export interface TabItem {
  name: TabName;
  icon: IconName;
  active: boolean;
  open: () => void;
}

export const tabItems = ({ state, navigation }: BottomTabBarProps): TabItem[] =>
  state.routes.map((route, index) => {
    const name = route.name as TabName;
    const active = index === state.index;
    const open = (): void => {
      const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!active && !defaultPrevented) navigation.navigate(name, route.params);
    };
    return { name, active, open, icon: active ? tabIcons[name] : `${tabIcons[name]}-outline` };
  });
