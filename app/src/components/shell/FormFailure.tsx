import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export const FormFailure = ({ message }: { message: string | undefined }): ReactElement | null =>
  message ? <Banner tone="danger" message={message} /> : null;
