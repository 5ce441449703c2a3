import { expect } from '../../support';
import type { Stops } from '../visitor';

export const guest: Stops = {
  SignIn: {
    async 'blank, refused and offline'(ui) {
      await ui.open();
      await ui.shot('blank');
      await ui.fill('auth.email', `nobody-${Date.now()}@example.com`);
      await ui.fill('auth.password', 'not the password');
      await ui.press('auth.signIn');
      await expect(ui.page.getByRole('alert').first()).toBeVisible();
      await ui.shot('refused');
      await ui.offline('offline');
    },
  },
  SignUp: {
    async 'blank and with errors'(ui) {
      await ui.open();
      await ui.shot('blank');
      await ui.press('auth.createAccount');
      await ui.shot('errors');
    },
  },
  ResetPassword: {
    async 'address and code'(ui) {
      await ui.open();
      await ui.shot('address');
      await ui.fill('auth.email', `nobody-${Date.now()}@example.com`);
      await ui.press('auth.sendCode');
      await ui.shot('code', 'auth.setPassword');
    },
  },
  AcceptInvite: {
    async 'every state'(ui, { demo, bare }) {
      const email = `colleague-${Date.now()}@example.com`;
      await bare.staff.api.inviteColleague({ body: { email } });
      await ui.everyState(undefined, { token: await demo.mailed(email, /\/invite\/([\w-]+)/) });
    },
    async expired(ui) {
      await ui.open(undefined, { token: 'expired' });
      await ui.shot('expired');
    },
  },
};
