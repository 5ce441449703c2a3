import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './types';

export const container = createNavigationContainerRef<StackParams>();
