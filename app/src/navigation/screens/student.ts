import type { Background, ScreenEntry } from '../entry';

export interface StudentParams {
  Dashboard: undefined;
  Foundations: undefined;
  Foundation: { id: string };
  ApplicationDetail: { id: string };
}

export const studentScreens: ScreenEntry[] = [];

export const studentBackground: Background[] = [];
