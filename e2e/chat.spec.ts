import { expect, signIn, test } from './support';

async function enterGeneral(page, student) {
  await signIn(page, student);
  await page.goto('/app/chat');
  await page.getByRole('button', { name: /General/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByTestId('messages').or(page.getByText('Ask the first question.'))).toBeVisible();
}

const bubble = (page, text) => page.getByTestId('messages').getByText(text, { exact: true });

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(bubble(page, text)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
}

async function member(demo, page, nickname) {
  const student = await demo.student();
  await demo.joinChat(student, nickname);
  await enterGeneral(page, student);
}

test('Acceptance 11: a gmail address is rejected, and a .edu.tr one joins General and its university', async ({
  page,
  demo,
}) => {
  const address = `test-${Date.now()}@odtu.edu.tr`;
  await signIn(page, await demo.student());
  await page.goto('/app/chat');
  await page.getByLabel('University e-mail').fill('test@gmail.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Use your university address')).toBeVisible();

  await page.getByLabel('University e-mail').fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(await demo.mailed(address, /\b\d{6}\b/));
  await page.getByLabel('Nickname').fill('Leylek');
  await page.getByRole('button', { name: 'Join chat' }).click();
  await expect(page.getByRole('button', { name: /General/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Orta Doğu Teknik Üniversitesi/ })).toBeVisible();
});

test('Acceptance 12: after A blocks B, neither sees the other’s new messages in General', async ({
  page: a,
  demo,
  openPage,
}) => {
  const b = await openPage();
  await member(demo, a, 'Kumru');
  await member(demo, b, 'Serçe');
  await say(b, 'before the block');
  await bubble(a, 'before the block').hover();
  await a.mouse.down();
  await expect(a.getByRole('button', { name: 'Block user' })).toBeVisible();
  await a.mouse.up();
  await a.getByRole('button', { name: 'Block user' }).click();
  await a.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(a.getByText('Serçe is blocked.')).toBeVisible();
  await expect(bubble(a, 'before the block')).toBeHidden();

  await say(b, 'B after the block');
  await say(a, 'A after the block');
  // Messages arrive in order, so once this one is back, A's would have reached B.
  await say(b, 'B once more');
  await expect(bubble(a, 'B after the block')).toBeHidden();
  await expect(bubble(b, 'A after the block')).toBeHidden();

  await a.goto('/app/blocked');
  await a.getByRole('button', { name: 'Unblock Serçe' }).click();
  await expect(a.getByText('You have not blocked anyone')).toBeVisible();
  await expect(bubble(b, 'A after the block')).toBeVisible();
});

test('a report hides the message at once, and a moderator’s suspension reaches the open room', async ({
  page,
  demo,
  openPage,
}) => {
  const [author, moderator] = [await openPage(), await openPage()];
  await member(demo, page, 'Turna');
  await member(demo, author, 'Karga');
  await say(author, 'an unwanted advert');
  await say(page, 'a question');
  await page.getByRole('button', { name: 'Report or block Karga' }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: 'Spam' }).click();
  await expect(bubble(page, 'an unwanted advert')).toBeHidden();
  await expect(page.getByText(/^Reported/)).toBeVisible();

  await signIn(moderator, await demo.account('moderator@example.com'));
  await moderator.goto('/app/reports');
  await expect(moderator.getByText('an unwanted advert')).toBeVisible();
  await moderator.getByRole('button', { name: 'Suspend user' }).last().click();
  await expect(moderator.getByText('Suspend Karga?')).toBeVisible();
  await moderator.getByRole('button', { name: 'Suspend user' }).last().click();
  await expect(author.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await expect(author.getByText(/suspended/).last()).toBeVisible();
  await author.getByRole('button', { name: 'Back to Chat' }).click();
  await expect(author.getByText('A moderator suspended it')).toBeVisible();
});

test('a failed send keeps its text, and reconnecting catches up with no gap or duplicate', async ({
  page,
  demo,
  openPage,
}) => {
  const other = await openPage();
  await member(demo, page, 'Martı');
  await member(demo, other, 'Kırlangıç');
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('typed while away');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Not sent.')).toBeVisible();
  await say(other, 'said meanwhile');

  await page.context().setOffline(false);
  await expect(bubble(page, 'said meanwhile')).toHaveCount(1);
  await expect(page.getByText('Reconnecting')).toBeHidden();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(bubble(other, 'typed while away')).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
});
