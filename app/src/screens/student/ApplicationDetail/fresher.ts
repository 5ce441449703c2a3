import { epochMs, type ApplicationDetail, type OwnApplication } from '@scholarship/domain';

export type KnownApplication = ApplicationDetail | OwnApplication;

const changedAt = ({ updatedAt, interview }: KnownApplication): number =>
  Math.max(epochMs(updatedAt), epochMs(interview?.updatedAt ?? 0));

/** The dashboard and the detail are cached apart. Offline, the older of the two could name an interview that has moved. */
export function fresher(detail?: ApplicationDetail, listed?: OwnApplication): KnownApplication | undefined {
  return detail && (!listed || changedAt(detail) >= changedAt(listed)) ? detail : listed;
}
