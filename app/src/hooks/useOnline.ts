import { useConnection } from '@/services/connection';

export const useOnline = (): boolean => useConnection((state) => state.online);
