import type { Audience, ScreenEntry } from './entry';
import { accountScreens } from './screens/account';
import { staffScreens } from './screens/staff';
import { studentScreens } from './screens/student';
import { tabIcons, tabsOf } from './tabs';

const screens = [...accountScreens, ...studentScreens, ...staffScreens];

/** The gate: a screen outside this list does not exist for the audience, by tap or by link. */
export function screensOf(audience: Audience): { tabs: ScreenEntry[]; stack: ScreenEntry[] } {
  const allowed = screens.filter(({ roles }) => roles.includes(audience));
  const order = audience === 'guest' ? [] : tabsOf[audience];
  return {
    tabs: order.flatMap((tab) => allowed.filter(({ name }) => name === tab)),
    stack: allowed.filter(({ name }) => !(name in tabIcons)),
  };
}
