import { expect } from '../../support';
import type { Stop, Stops } from '../visitor';
import { applicationForm } from './form';

const empty =
  (saying: string): Stop =>
  async (ui, { newcomer }) => {
    await ui.open(newcomer);
    await ui.shot('empty', saying);
  };

const application =
  (status: string): Stop =>
  async (ui, { scholar, own }) => {
    await ui.open(scholar, own(status));
    await ui.shot(status);
    if (status === 'submitted') await ui.dialog('withdraw', 'applications.withdraw');
  };

export const student: Stops = {
  Dashboard: { 'every state': (ui, { scholar }) => ui.everyState(scholar), empty: empty('applications.empty') },
  Foundations: {
    'every state': (ui, { scholar }) => ui.everyState(scholar),
    async 'no match'(ui, { scholar }) {
      await ui.open(scholar);
      await ui.fill('foundations.search', 'qqqq');
      await ui.shot('no-match', 'foundations.noMatch');
    },
    async empty(ui, world) {
      await ui.answerEmpty('/foundations/directory');
      await empty('foundations.noFoundations')(ui, world);
    },
  },
  Foundation: {
    'every state': (ui, { scholar, foundation }) => ui.everyState(scholar, { id: foundation.id }),
    async empty(ui, { newcomer, bare }) {
      await ui.open(newcomer, { id: bare.foundation.id });
      await ui.shot('empty', 'foundations.noPeriod');
    },
  },
  ApplicationForm: applicationForm,
  ApplicationDetail: {
    'an interview in every state': (ui, { scholar, own }) => ui.everyState(scholar, own('interview')),
    submitted: application('submitted'),
    approved: application('approved'),
    rejected: application('rejected'),
    async 'a moved interview and a requested document'(ui, { rescheduled }) {
      await ui.open(rescheduled.student, rescheduled.params);
      await ui.shot('moved');
      await ui.dialog('decline', 'interview.decline');
    },
  },
  Notices: { 'every state': (ui, { scholar }) => ui.everyState(scholar), empty: empty('shell.noNotices') },
  Chat: {
    'rooms in every state': (ui, { chat }) => ui.everyState(chat.member),
    async joining(ui, { demo }) {
      await ui.open(await demo.student());
      await ui.shot('verify');
      await ui.fill('chat.eduEmail', `e${Date.now()}@metu.edu.tr`);
      await ui.press('chat.sendCode');
      await ui.shot('code', 'chat.join');
    },
  },
  Room: {
    async 'messages, options and offline'(ui, { chat }) {
      await ui.open(chat.member, chat.general);
      await expect(ui.control('chat.optionsFor')).toBeVisible();
      await ui.shot('loaded');
      await ui.press('chat.optionsFor');
      await ui.shot('options');
      await ui.dialog('report', 'chat.report');
      await ui.offline('offline');
    },
    async empty(ui, { chat }) {
      await ui.open(chat.member, chat.university);
      await ui.shot('empty', 'chat.noMessages');
    },
  },
  BlockedUsers: {
    'every state': (ui, { chat }) => ui.everyState(chat.member),
    async empty(ui, { chat }) {
      await ui.open(chat.peer);
      await ui.shot('empty', 'chat.noBlocks');
    },
  },
  Profile: {
    async 'settings and editors'(ui, { chat }) {
      await ui.open(chat.member);
      await ui.shot('student');
      for (const editor of ['personal', 'changeEmail', 'changePassword', 'leaveChat']) {
        await ui.dialog(editor, ui.text(`profile.${editor}`));
      }
      await ui.offline('offline');
    },
  },
  DeleteAccount: { 'every state': (ui, { scholar }) => ui.everyState(scholar), empty: empty('profile.noneKept') },
};
