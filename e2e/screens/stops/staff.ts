import type { Stop, Stops } from '../visitor';
import { inDays } from '../world';

const everyState: Stop = (ui, world) => ui.everyState(world.staff);

const empty =
  (saying: string): Stop =>
  async (ui, { bare }) => {
    await ui.open(bare.staff);
    await ui.shot('empty', saying);
  };

export const staff: Stops = {
  Applications: {
    'every state': everyState,
    empty: empty('review.empty'),
    async 'a selection, and no match'(ui, world) {
      await ui.open(world.staff);
      await ui.press('review.selectAll');
      await ui.shot('selection');
      await ui.dialog('change-status', 'review.changeStatus');
      await ui.press('review.clearSelection');
      await ui.fill('review.search', 'qqqq');
      await ui.shot('no-match', 'review.noMatch');
    },
  },
  Review: {
    'every state': (ui, world) => ui.everyState(world.staff, world.received('submitted')),
    async 'decisions and documents'(ui, world) {
      await ui.open(world.staff, world.received('under_review'));
      await ui.dialog('approve', 'review.approve');
      await ui.dialog('reject', 'review.reject');
      await ui.dialog('invite', ui.control('review.invite').or(ui.control('review.inviteShort')).first());
      // A wide screen shows the documents beside the answers.
      if (await ui.control('review.documents').isVisible()) await ui.press('review.documents');
      await ui.shot('documents');
      await ui.dialog('request', 'review.requestDocument');
    },
    async 'an interview'(ui, world) {
      await ui.open(world.staff, world.received('interview'));
      await ui.shot('interview');
      await ui.dialog('notes', 'review.editNotes');
    },
    async payments(ui, world) {
      await ui.open(world.staff, world.received('approved'));
      await ui.shot('approved');
      await ui.dialog('payments', 'review.editPayments');
    },
  },
  InviteMany: {
    async 'plan and preview'(ui, world) {
      await ui.open(world.staff);
      await ui.shot('empty', 'agenda.nobody');
      await ui.press('common.back', 'review.selectAll', 'review.invite');
      await ui.fill('agenda.otherDay', inDays(8));
      await ui.fill('agenda.place', 'Vakıf merkezi');
      await ui.shot('plan');
      await ui.press('agenda.preview');
      await ui.shot('preview', 'agenda.changePlan');
    },
  },
  Agenda: {
    'every state': everyState,
    empty: empty('agenda.empty'),
    async moving(ui, world) {
      await ui.open(world.staff);
      await ui.dialog('move', 'agenda.moveName');
    },
  },
  Periods: {
    'every state': everyState,
    empty: empty('manage.noPeriods'),
    async editors(ui, world) {
      await ui.open(world.staff);
      await ui.dialog('edit', 'common.edit');
      await ui.dialog('extend', 'manage.extend');
      await ui.press('manage.newPeriod', 'manage.publish');
      await ui.shot('new-errors');
    },
  },
  Announcements: {
    'every state': everyState,
    empty: empty('manage.noAnnouncements'),
    async editors(ui, world) {
      await ui.open(world.staff);
      await ui.dialog('edit', 'common.edit');
      await ui.dialog('delete', 'common.delete');
    },
  },
  FoundationInfo: {
    'every state': everyState,
    async 'preview, privacy and colleagues'(ui, world) {
      await ui.open(world.staff);
      await ui.dialog('preview', 'foundationInfo.preview');
      for (const section of ['legal', 'team']) {
        await ui.press(`foundationInfo.${section}`);
        await ui.shot(section);
      }
    },
  },
  Profile: {
    async settings(ui, world) {
      await ui.open(world.staff);
      await ui.shot('staff');
    },
  },
};
