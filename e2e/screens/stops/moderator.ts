import type { Stops } from '../visitor';

export const moderator: Stops = {
  Reports: {
    'every state': (ui, world) => ui.everyState(world.moderator),
    async suspending(ui, world) {
      await ui.open(world.moderator);
      await ui.dialog('suspend', 'chat.suspend');
    },
    async empty(ui, world) {
      await ui.answerEmpty('/reports');
      await ui.open(world.moderator);
      await ui.shot('empty', 'chat.noReports');
    },
  },
  AddFoundation: {
    'every state': (ui, world) => ui.everyState(world.moderator),
    async errors(ui, world) {
      await ui.open(world.moderator);
      await ui.press('addFoundation.add');
      await ui.shot('errors');
    },
  },
};
