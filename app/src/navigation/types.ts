import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AccountParams } from './screens/account';
import type { StaffParams } from './screens/staff';
import type { StudentParams } from './screens/student';
import type { TabName } from './tabs';

type Flatten<T> = { [Key in keyof T]: T[Key] };

export type ScreenParams = Flatten<AccountParams & StaffParams & StudentParams>;
export type ScreenName = keyof ScreenParams;

export type TabParams = Pick<ScreenParams, TabName>;
export type StackParams = Flatten<Omit<ScreenParams, TabName> & { Tabs: NavigatorScreenParams<TabParams> | undefined }>;

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type TabNavigation = CompositeNavigationProp<BottomTabNavigationProp<TabParams>, StackNavigation>;

export interface ScreenProps<Name extends ScreenName> {
  navigation: Name extends TabName ? TabNavigation : StackNavigation;
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
