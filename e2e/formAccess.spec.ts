import type { Locator, Page } from '@playwright/test';
import { apiCalls, box, button, field, openForm, radio, receipt, shown } from './formPage';
import { expect, samplePdf, setTextSize, signIn, test } from './support';

const answers = {
  personal: { 'National ID': '10000000146', 'Birth date': '15.01.2003', Phone: '0500 000 00 00' },
  incomes: {
    'Mother’s monthly net income': '0',
    'Father’s monthly net income': '12.500',
    'Other monthly net income': '0',
    'Household size': '4',
    'Siblings in education': '1',
  },
  contact: { 'Contact’s name': 'Deneme Veli', Relation: 'Anne', 'Contact’s phone': '5300000000' },
};

const landing = (page: Page, name: string): Locator => page.getByRole('group', { name });
const hasFocus = (target: Locator) => target.evaluate((element) => element.contains(document.activeElement));

/** Tabs forwards only, so a control that comes out of order is never reached. Every stop must show that it has the focus. */
async function tabTo(target: Locator): Promise<void> {
  const page = target.page();
  await expect(target).toBeEnabled();
  while (!(await hasFocus(target))) {
    await page.keyboard.press('Tab');
    const stop = await page.evaluate(() => {
      const focused = document.activeElement;
      const { x, y, width, height } = focused.getBoundingClientRect();
      const ringed = [focused, focused.parentElement].some((element) => {
        const { outlineStyle, outlineWidth } = getComputedStyle(element);
        return outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
      });
      const uncovered = [y + 4, y + height / 2].some((at) =>
        focused.contains(document.elementFromPoint(x + width / 2, at)),
      );
      return {
        name: focused.ariaLabel ?? focused.textContent.slice(0, 40),
        inPage: focused !== document.body,
        ringed,
        uncovered,
      };
    });
    expect(stop, `on the way to ${target}`).toEqual({ name: stop.name, inPage: true, ringed: true, uncovered: true });
  }
}

async function press(target: Locator, key = 'Enter'): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function type(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(typed)) {
    await tabTo(field(page, name));
    await page.keyboard.insertText(text);
  }
}

async function next(page: Page, step: string): Promise<void> {
  await press(button(page, 'Next'));
  await expect(landing(page, step)).toBeFocused();
}

async function expectTrapped(page: Page): Promise<void> {
  const dialog = page.getByRole('dialog');
  await expect.poll(() => hasFocus(dialog)).toBe(true);
  for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    expect(await hasFocus(dialog)).toBe(true);
  }
}

/** The words on show that are cut off, stick out of the window, or are smaller than the doubled smallest text. */
function faultyText(): string[] {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true], [role=tab]'),
  );
  return texts
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const cut =
        !element.matches('input, textarea') &&
        (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4);
      return cut || left < 0 || right > innerWidth || parseFloat(getComputedStyle(element).fontSize) < 23;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const { title, scale, viewport } of [
  {
    title: 'the form can be completed and submitted by keyboard alone',
    scale: 1,
    viewport: { width: 390, height: 844 },
  },
  {
    title: 'the form can be completed and submitted at 200% text on a small phone',
    scale: 2,
    viewport: { width: 320, height: 568 },
  },
]) {
  test(title, async ({ page, context, demo }) => {
    const period = await demo.period((await demo.foundation()).staff);
    const student = await demo.student();
    await context.grantPermissions(['camera']);
    await page.setViewportSize(viewport);
    await setTextSize(page, scale);
    await signIn(page, student);
    await openForm(page, period);
    const slot = (docType: string) => page.getByTestId(`slot-${docType}`);
    let looks = 0;
    async function look(): Promise<void> {
      if (scale === 1) return;
      await page.screenshot({ path: test.info().outputPath(`${looks++ + 10}.png`) });
      expect(await page.evaluate(faultyText)).toEqual([]);
    }

    await expect(shown(page, 'Before you start')).toBeVisible();
    await look();
    await press(button(page, 'Start application'));
    await expect(landing(page, 'Step 1 of 6: Personal')).toBeFocused();
    await expect(field(page, 'Full name')).toHaveCSS('font-size', `${16 * scale}px`);
    await look();
    await press(button(page, 'Next'));
    await expect(field(page, 'National ID')).toBeFocused();
    await expect(field(page, 'National ID')).toHaveAccessibleDescription('Fill in this field.');
    await expect(field(page, 'National ID')).toBeInViewport();
    await look();
    await type(page, answers.personal);
    await next(page, 'Step 2 of 6: Education');

    await type(page, { University: 'odtü' });
    await tabTo(button(page, 'Orta Doğu Teknik Üniversitesi'));
    await look();
    await page.keyboard.press('Enter');
    await expect(field(page, 'Faculty')).toBeFocused();
    await type(page, { Faculty: 'Mühendislik' });
    await press(radio(page, 'Year 2'), 'Space');
    await type(page, { GPA: '3,45' });
    await look();
    await next(page, 'Step 3 of 6: Family and income');

    await press(button(page, 'Next'));
    await expect(radio(page, 'Together')).toBeFocused();
    await press(radio(page, 'Together'), 'Space');
    await type(page, answers.incomes);
    for (const choice of [radio(page, 'Rented'), radio(page, 'State dormitory'), box(page, 'State loan')])
      await press(choice, 'Space');
    await look();
    await next(page, 'Step 4 of 6: Contact person');
    await type(page, answers.contact);
    await look();
    await next(page, 'Step 5 of 6: Documents');

    const camera = button(slot('student_certificate'), 'Camera');
    await press(camera);
    await expect(landing(page, 'Fit the whole page')).toBeFocused();
    await expectTrapped(page);
    await page.keyboard.press('Escape');
    await expect(camera).toBeFocused();
    await page.keyboard.press('Enter');
    await tabTo(button(page, 'Take photo'));
    await look();
    await page.keyboard.press('Enter');
    const corner = page.getByRole('slider', { name: 'Top left corner' });
    await press(corner, 'ArrowRight');
    await expect(corner).toHaveAttribute('aria-valuenow', '5');
    expect((await page.getByTestId('crop-area').boundingBox()).height).toBeGreaterThan(200);
    await look();
    await press(button(page, 'Use photo'));
    await expect(camera).toBeFocused();
    await expect(button(slot('student_certificate'), /^Remove/)).toBeVisible();
    await look();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(button(slot('transcript'), 'Choose file')),
    ]);
    await chooser.setFiles(await samplePdf());
    await expect(button(slot('transcript'), /^Remove/)).toBeVisible();
    await next(page, 'Step 6 of 6: Consents and review');

    await press(button(page, /^Change Student’s housing/));
    await expect(radio(page, 'State dormitory')).toBeFocused();
    await press(radio(page, 'Rental'), 'Space');
    await press(button(page, 'Back to review'));
    await expect(button(page, 'Change Student’s housing: Rental')).toBeFocused();
    await expect(button(page, 'Change Student’s housing: Rental')).toBeInViewport();
    await look();
    await press(box(page, 'I give my explicit consent'), 'Space');
    await look();
    await press(box(page, 'I accept the declaration'), 'Space');
    await tabTo(button(page, 'Submit'));
    await look();
    await page.keyboard.press('Enter');
    await expect(receipt(page)).toBeVisible();
    await expect(landing(page, 'Application submitted')).toBeFocused();
    await look();
    expect((await student.api.listApplications({})).items).toMatchObject([
      { status: 'submitted', answers: { gpa: '3.45', housing: 'rental', otherAid: ['state_loan'] } },
    ]);
  });
}

test('the discard question keeps the focus, and gives it back', async ({ page, demo }) => {
  const period = await demo.period((await demo.foundation()).staff);
  const student = await demo.student();
  await demo.draft(student, period);
  await signIn(page, student);
  await openForm(page, period);
  await expect(landing(page, 'Step 1 of 6')).toBeFocused();
  await button(page, 'Discard draft').press('Enter');
  await expectTrapped(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Discard draft')).toBeFocused();
});

test('an error and a change of where the draft is are announced once, and keys are not', async ({ page, demo }) => {
  const period = await demo.period((await demo.foundation()).staff);
  const student = await demo.student();
  await demo.draft(student, period, { answers: { nationalId: '', birthDate: '', phone: '' } });
  await signIn(page, student);
  await openForm(page, period);
  await expect(shown(page, 'Saved to your account')).toBeVisible();
  const heard: string[] = [];
  await page.exposeFunction('hear', (text: string) => heard.push(text));
  await page.evaluate(() => {
    const last = new WeakMap<Element, string>();
    new MutationObserver(() => {
      for (const region of document.querySelectorAll('[role=alert], [role=status], [aria-live]')) {
        const text = region.textContent.replace(/\p{Co}/gu, '');
        if (text && text !== last.get(region) && region.checkVisibility()) window['hear'](text);
        last.set(region, text);
      }
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });

  await field(page, 'National ID').pressSequentially('123');
  await page.keyboard.press('Tab');
  await button(page, 'Next').click();
  await expect
    .poll(() => heard.filter((text) => !text.startsWith('Your answers')))
    .toEqual(['The national ID has 11 digits.', expect.stringMatching(/^3 items need attention/)]);
  await expect(shown(page, 'Saved to your account')).toBeVisible();

  heard.length = 0;
  await page.route(apiCalls, (route) => route.abort());
  await field(page, 'Full name').pressSequentially('abc');
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await field(page, 'Full name').pressSequentially('defgh');
  await page.unrouteAll();
  await expect(shown(page, 'Saved to your account')).toBeVisible();
  await expect
    .poll(() => heard.filter((text) => text !== 'Offline'))
    .toEqual([expect.stringMatching(/^Your answers are on this device/), 'Your answers have reached your account.']);
});
