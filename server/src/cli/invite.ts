import { foldText, inviteDays, parseEmail } from '@scholarship/domain';
import { createInvite } from '../accounts/invites';
import { findByEmail } from '../accounts/users';
import { StartError, type Config } from '../config';
import { openContext, type Context } from '../context';
import { foundations } from '../db/schema/foundations';

async function findFoundationId(ctx: Context, nameOrId: string): Promise<string> {
  const all = await ctx.db.select({ id: foundations.id, name: foundations.name }).from(foundations);
  const found = all.filter(({ id, name }) => id === nameOrId || foldText(name) === foldText(nameOrId));
  if (found.length === 1) return found[0].id;
  const choices = (found.length ? found : all).map(({ id, name }) => `${name} (${id})`).join(', ');
  throw new StartError(`"${nameOrId}" does not name one foundation. Choose from: ${choices || 'none yet'}.`);
}

/** Prints a link that makes its holder a moderator, or staff of `foundation` when one is named. */
export async function invite(config: Config, address: string, foundation?: string): Promise<void> {
  const email = parseEmail(address);
  if (!email.ok) throw new StartError(`"${address}" is not an e-mail address.`);
  const ctx = await openContext(config);
  try {
    if (await findByEmail(ctx.db, email.value)) {
      throw new StartError(
        `${email.value} already has an account. Reset its password in the app, or invite another address.`,
      );
    }
    const foundationId = foundation === undefined ? undefined : await findFoundationId(ctx, foundation);
    const role = foundationId ? 'staff' : 'moderator';
    const { link } = await createInvite(ctx, ctx.db, { role, foundationId, email: email.value });
    console.log(
      `Give this link to ${email.value}. It creates a ${role} account, once, within ${inviteDays} days:\n${link}`,
    );
  } finally {
    await ctx.close();
  }
}
