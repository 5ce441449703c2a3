import type { ApplicationDetail } from '@scholarship/domain';

export interface DialogProps {
  application: ApplicationDetail;
  onClose: () => void;
}
