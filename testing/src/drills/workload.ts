import type { RefusalReply, Status } from '@scholarship/domain';
import { sampleForm } from '@scholarship/server/demo/applicants';
import { createClient, Refused } from '@scholarship/server/demo/client';
import { sampleJpeg, samplePdf } from '@scholarship/server/demo/files';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../eventually';
import { testPassword } from '../scenes';
import { docTypes, type Rig } from './rig';

/** What the server has acknowledged of one application. */
export interface Acknowledged {
  email: string;
  token: string;
  id: string;
  faculty?: string;
  documentIds: string[];
  removedIds: string[];
  statuses: Status[];
}

export interface Workload {
  journal: Acknowledged[];
  /** How often each failure was met, such as `503 unavailable` or `no answer`. */
  failures: Map<string, number>;
  /** The longest wait for any failure. */
  slowestFailureMs: number;
  /** Waits until this many more applications have gone all the way. */
  progress(applications: number): Promise<void>;
  /** No request starts until `work` is done. */
  holdDuring(work: () => Promise<void>): Promise<void>;
  /** Lets each student finish the application in hand. */
  finish(): Promise<void>;
}

export const noAnswer = 'no answer';
const studentsAtOnce = 6;
const retryMs = 100;
const patienceMs = 90_000;

/** Students who sign up, save, upload and submit without pause, and staff who start each review. Each step is retried. */
export async function startWorkload(rig: Rig, urls = [rig.server.url]): Promise<Workload> {
  const [pdf, photo] = [await samplePdf(), await sampleJpeg()];
  let state: 'running' | 'finishing' | 'abandoned' = 'running';
  let completed = 0;
  let hold = Promise.resolve();

  /** `alreadyDone` is the refusal that a retry meets when only the answer had been lost. */
  async function persist<Reply>(step: () => Promise<Reply>, alreadyDone?: string): Promise<Reply | RefusalReply> {
    for (let isRetry = false; state !== 'abandoned'; isRetry = true) {
      await hold;
      const started = Date.now();
      try {
        return await step();
      } catch (error) {
        const answer = error instanceof Refused ? error.answer : undefined;
        const refusal = answer?.body as RefusalReply;
        if (answer && isRetry && refusal.code === alreadyDone) return refusal;
        if (answer && answer.status < 500) throw error;
        const kind = answer ? `${answer.status} ${refusal.code}` : noAnswer;
        workload.failures.set(kind, (workload.failures.get(kind) ?? 0) + 1);
        workload.slowestFailureMs = Math.max(workload.slowestFailureMs, Date.now() - started);
        await sleep(retryMs);
      }
    }
    throw new Error('A student gave up.');
  }
  const insist = <Reply>(step: () => Promise<Reply>): Promise<Reply> => persist(step) as Promise<Reply>;

  async function apply(url: string): Promise<void> {
    const { token, user } = await insist(() =>
      createClient(url).signUp({
        body: { email: `${randomUUID()}@example.com`, password: testPassword, fullName: 'Deneme Öğrenci' },
      }),
    );
    const [api, staff] = [createClient(url, token), createClient(url, rig.staff.token)];
    const periodId = rig.openPeriod.id;
    const made = await persist(() => api.createApplication({ body: { periodId } }), 'duplicate_application');
    const id = 'id' in made ? made.id : made.applicationId!;
    const entry: Acknowledged = { email: user.email, token, id, documentIds: [], removedIds: [], statuses: [] };
    const params = { id };

    const form = sampleForm(workload.journal.push(entry), { faculty: id });
    const body = { updatedAt: new Date().toISOString(), ...form, consentAccepted: true, declarationAccepted: true };
    entry.faculty = (await insist(() => api.saveDraft({ params, body }))).answers.faculty;

    const mistake = await insist(() => api.attach(id, docTypes.pdf, pdf, 'mistake'));
    entry.documentIds.push((await insist(() => api.attach(id, docTypes.pdf, pdf, 'pdf'))).id);
    await persist(() => api.deleteDocument({ params: { id: mistake.id } }), 'not_found');
    entry.removedIds.push(mistake.id);
    entry.documentIds.push((await insist(() => api.attach(id, docTypes.photo, photo, 'photo'))).id);

    entry.statuses.push((await insist(() => api.submitApplication({ params }))).status);
    const move = { from: 'submitted', to: 'under_review' } as const;
    await persist(() => staff.changeStatus({ params, body: move }), 'status_changed');
    entry.statuses.push(move.to);
    completed += 1;
  }

  const workload: Workload = {
    journal: [],
    failures: new Map(),
    slowestFailureMs: 0,
    progress: async (applications) => {
      for (const goal = completed + applications; completed < goal;) {
        const before = completed;
        await Promise.race([students, eventually('another application', () => completed > before, patienceMs)]);
      }
    },
    holdDuring: (work) => (hold = work()),
    finish: async () => {
      state = 'finishing';
      const deadline = setTimeout(() => (state = 'abandoned'), patienceMs);
      await students.finally(() => clearTimeout(deadline));
    },
  };
  const students = Promise.all(
    Array.from({ length: studentsAtOnce }, async (_, number) => {
      while (state === 'running') await apply(urls[number % urls.length]);
    }),
  );
  students.catch(() => undefined);
  rig.defer(async () => void (state = 'abandoned'));
  return workload;
}
