import {
  addDays,
  istanbulDay,
  neededDocTypes,
  type Application,
  type Foundation,
  type Period,
  type RouteInput,
  type SignedIn,
} from '@scholarship/domain';
import { sampleForm } from '@scholarship/server/demo/applicants';
import { createClient, type Client, type Fetch, type Upload } from '@scholarship/server/demo/client';
import { randomBytes } from 'node:crypto';

export const testPassword = 'mavi kalem yedi defter';

export interface Account extends SignedIn {
  email: string;
  password: string;
  api: Client;
}

export interface Site {
  url: string;
  fetch: Fetch;
  /** Signs in with `testPassword`. */
  moderatorEmail: string;
  /** Waits for mail to `address` that matches `pattern`, and gives the first group, or else the whole match. */
  mailed(address: string, pattern: RegExp): Promise<string>;
  pdf(): Promise<Upload>;
}

export interface Scenes {
  account(email: string, password?: string): Promise<Account>;
  student(fullName?: string): Promise<Account>;
  foundation(name?: string): Promise<{ foundation: Foundation; staff: Account }>;
  /** Open today, asking for a student certificate and a transcript. */
  period(staff: Account, fields?: Partial<RouteInput<'createPeriod'>['body']>): Promise<Period>;
  /** Steps 1 to 4 filled in, with no documents or consents. */
  draft(student: Account, period: Period, fields?: Partial<RouteInput<'saveDraft'>['body']>): Promise<Application>;
  submitted(student: Account, period: Period): Promise<Application>;
  approved(student: Account, period: Period, staff: Account): Promise<Application>;
  joinChat(student: Account, nickname: string, domain?: string): Promise<void>;
}

const unique = (): string => randomBytes(4).toString('hex');

/** Builds test data through the public API, so that tests can share a server without sharing records. */
export function createScenes(site: Site): Scenes {
  const guest = createClient(site.url, undefined, site.fetch);
  let serial = 100;

  const asAccount = (signedIn: SignedIn, password = testPassword): Account => ({
    ...signedIn,
    email: signedIn.user.email,
    password,
    api: createClient(site.url, signedIn.token, site.fetch),
  });

  const scenes: Scenes = {
    async account(email, password = testPassword) {
      return asAccount(await guest.signIn({ body: { email, password } }), password);
    },

    async student(fullName = 'Deneme Öğrenci') {
      const email = `student-${unique()}@example.com`;
      return asAccount(await guest.signUp({ body: { email, password: testPassword, fullName } }));
    },

    async foundation(name = `Deneme Vakfı ${unique()}`) {
      const email = `staff-${unique()}@example.com`;
      const moderator = await scenes.account(site.moderatorEmail);
      const foundation = await moderator.api.createFoundation({ body: { name, staffEmail: email } });
      const token = await site.mailed(email, /\/invite\/([\w-]+)/);
      const body = { token, email, password: testPassword, fullName: 'Deneme Görevli' };
      return { foundation, staff: asAccount(await guest.acceptInvite({ body })) };
    },

    period(staff, fields) {
      const today = istanbulDay(Date.now());
      return staff.api.createPeriod({
        body: {
          title: 'Deneme Bursu',
          type: 'new',
          opensAt: addDays(today, -3),
          closesAt: addDays(today, 20),
          requiredDocTypes: ['student_certificate', 'transcript'],
          monthlyAmount: 4500,
          ...fields,
        },
      });
    },

    async draft({ api, user }, period, fields = {}) {
      const { id } = await api.createApplication({ body: { periodId: period.id } });
      const form = sampleForm(serial++, { fullName: user.fullName, ...fields.answers });
      const body = { updatedAt: new Date().toISOString(), ...form, ...fields, answers: form.answers };
      return api.saveDraft({ params: { id }, body });
    },

    async submitted(student, period) {
      const enrollmentConfirmed = period.type === 'continuation';
      const { id } = await scenes.draft(student, period, {
        consentAccepted: true,
        declarationAccepted: true,
        enrollmentConfirmed,
      });
      for (const docType of neededDocTypes(period)) await student.api.attach(id, docType, await site.pdf());
      return student.api.submitApplication({ params: { id } });
    },

    async approved(student, period, { api }) {
      const { id } = await scenes.submitted(student, period);
      await api.changeStatus({ params: { id }, body: { from: 'submitted', to: 'under_review' } });
      return api.changeStatus({ params: { id }, body: { from: 'under_review', to: 'approved' } });
    },

    async joinChat({ api }, nickname, domain = 'metu.edu.tr') {
      const eduEmail = `test-${unique()}@${domain}`;
      await api.startVerification({ body: { eduEmail } });
      await api.confirmVerification({ body: { code: await site.mailed(eduEmail, /\b\d{6}\b/), nickname } });
    },
  };
  return scenes;
}
