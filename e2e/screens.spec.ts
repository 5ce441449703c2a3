// Opens every screen by its link, checks it, and leaves a screenshot in test-results/screens.
import AxeBuilder from '@axe-core/playwright';
import { expect, signIn, test } from './support';

async function inspect(page, look, screens) {
  for (const [name, link] of Object.entries(screens)) {
    await page.goto(`/app/${link}`, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByLabel(/^(Loading|Yükleniyor)/).filter({ visible: true })).toHaveCount(0);
    await page.screenshot({ path: `test-results/screens/${look}/${name}.png` });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), name).toBe(0);
  }
}

const looks = [
  ['tr-TR', 320],
  ['en-GB', 390],
  ['tr-TR', 1280],
];

for (const [locale, width] of looks) {
  const look = `${locale}-${width}`;
  test.describe(look, () => {
    test.use({ locale, viewport: { width, height: 844 } });

    test('staff screens are accessible and fit', async ({ page, demo }) => {
      const staff = await demo.account('staff@example.com');
      const { items } = await staff.api.listForReview({ query: { status: 'under_review' } });
      await signIn(page, staff);
      await inspect(page, look, {
        applications: 'review',
        review: `review/${items[0].id}`,
        agenda: 'agenda',
        periods: 'periods',
        announcements: 'announcements',
        foundationInfo: 'foundation',
      });
    });

    if (width > 390) return;

    test('guest and moderator screens are accessible and fit', async ({ page }) => {
      await inspect(page, look, { signIn: 'sign-in', signUp: 'sign-up', reset: 'reset' });
      await signIn(page, 'moderator@example.com');
      await inspect(page, look, { reports: 'reports', addFoundation: 'add-foundation' });
    });

    test('student screens are accessible and fit', async ({ page, demo }) => {
      const scholar = await demo.account('scholar@example.com');
      const { items } = await scholar.api.listApplications();
      const [draft, interview, approved] = ['draft', 'interview', 'approved'].map((status) =>
        items.find((item) => item.status === status),
      );
      await signIn(page, scholar);
      await inspect(page, look, {
        dashboard: 'dashboard',
        foundations: 'foundations',
        foundation: `foundations/${approved.foundationId}`,
        form: `foundations/${draft.foundationId}/apply/${draft.periodId}`,
        interview: `applications/${interview.id}`,
        payments: `applications/${approved.id}`,
        notices: 'notices',
        chat: 'chat',
        blockedUsers: 'blocked',
        profile: 'profile',
        deleteAccount: 'delete-account',
      });
    });
  });
}
