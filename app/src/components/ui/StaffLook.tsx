import { createContext, use, type ReactElement, type ReactNode } from 'react';

const StaffContext = createContext(false);

/** Inside it, buttons are square and pages are wide. */
export function StaffLook({ children }: { children: ReactNode }): ReactElement {
  return <StaffContext value>{children}</StaffContext>;
}

export const useStaffLook = (): boolean => use(StaffContext);
