import type { Notice } from '@scholarship/domain';
import { toast } from '@/components/ui/overlays';
import type { Subject } from '../notices';

// A browser shows notices inside the page, which needs no permission.

export const alertsBlocked = async (): Promise<boolean> => false;

export const allowAlerts = async (): Promise<boolean> => true;

export const turnOnAlerts = async (): Promise<void> => undefined;

export async function showAlert({ title, body }: Notice): Promise<void> {
  toast(`${title}\n${body}`);
}

export const onAlertTapped =
  (_listener: (subject: Subject) => void): (() => void) =>
  () =>
    undefined;
