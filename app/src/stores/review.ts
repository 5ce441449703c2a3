import type { RouteInput, SelectedApplication } from '@scholarship/domain';
import { create } from 'zustand';
import { useSession } from './session';

export type ListFilter = NonNullable<RouteInput<'selectApplications'>['query']>;

/** The list as it stood when a row was opened, so that deciding one does not reorder Previous and Next. */
export interface ReviewQueue {
  ids: string[];
  more?: { filter: ListFilter; cursor: string };
}

interface ReviewWork {
  selection: ReadonlyMap<string, SelectedApplication>;
  queue: ReviewQueue;
}

export const useReviewWork = create<ReviewWork>(() => ({ selection: new Map(), queue: { ids: [] } }));

useSession.subscribe((session, before) => {
  if (session.user?.id !== before.user?.id) useReviewWork.setState(useReviewWork.getInitialState());
});

export function setSelection(applications: SelectedApplication[]): void {
  useReviewWork.setState({ selection: new Map(applications.map((one) => [one.id, one])) });
}

export function toggleSelected(application: SelectedApplication): void {
  const selection = new Map(useReviewWork.getState().selection);
  if (!selection.delete(application.id)) selection.set(application.id, application);
  useReviewWork.setState({ selection });
}

export function setQueue(queue: ReviewQueue): void {
  useReviewWork.setState({ queue });
}
