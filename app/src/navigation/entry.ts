import type { Role } from '@scholarship/domain';
import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './types';

export type Audience = Role | 'guest';

export type ScreenEntry = {
  [Name in ScreenName]: {
    name: Name;
    /** Its link, after `/app/`. */
    path: string;
    roles: Audience[];
    /** Of no use offline, so a browser downloads it only when it is opened. */
    onlineOnly?: true;
    load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
  };
}[ScreenName];
