import { useWindowDimensions } from 'react-native';

const leastWidth = 1120;

/** Whether the table's columns fit beside the sidebar. */
export const useTable = (): boolean => useWindowDimensions().width >= leastWidth;
