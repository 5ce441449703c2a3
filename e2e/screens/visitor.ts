import type { Locator, Page, Request } from '@playwright/test';
import type { Account } from '@scholarship/testing/scenes';
import { expect } from '../support';
import { screenPaths, wording } from './appSource';
import { faultsOf } from './faults';
import { heights, type Look } from './looks';
import type { World } from './world';

/** One visit to a screen, which takes one or more shots. */
export type Stop = (visitor: Visitor, world: World) => Promise<void>;
/** Stops by screen, then by name. */
export type Stops = Record<string, Record<string, Stop>>;

const isApiCall = ({ pathname }: URL): boolean => !pathname.startsWith('/app/');
const tallestShot = 4000;

/** Drives one screen by the keys of the app's own texts, so that a stop works in both languages. */
export class Visitor {
  /** What the checks found, each named by its picture. */
  readonly faults: string[] = [];
  private pending = new Set<Request>();

  constructor(
    readonly page: Page,
    private screen: string,
    private look: Look,
    private savesPictures: boolean,
  ) {
    page.on('request', (request) => this.pending.add(request));
    page.on('response', (response) => this.pending.delete(response.request()));
    page.on('requestfailed', (request) => this.pending.delete(request));
  }

  async open(account?: Account, params: Record<string, string> = {}): Promise<void> {
    if (account) {
      const session = { 'session-token': account.token, 'session-user': JSON.stringify(account.user) };
      await this.page.addInitScript((entries) => self === top && Object.assign(localStorage, entries), session);
    }
    await this.resize(this.look.widths[0]);
    await this.page.goto(`/app/${screenPaths[this.screen].replace(/:(\w+)/g, (_, name) => params[name])}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** For a list that everyone shares, and so is never empty in the sample data. */
  async answerEmpty(path: string): Promise<void> {
    await this.page.route(
      ({ pathname }) => pathname === path,
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    );
  }

  text(key: string): Locator {
    return this.page.getByText(wording(key, this.look.language)).filter({ visible: true }).first();
  }

  control(key: string, within: Page | Locator = this.page): Locator {
    const name = wording(key, this.look.language);
    return (['button', 'tab', 'radio', 'checkbox'] as const)
      .map((role) => within.getByRole(role, { name }))
      .reduce((any, other) => any.or(other))
      .first();
  }

  /** Presses each control in turn, inside the topmost dialog when one is open. */
  async press(...keys: string[]): Promise<void> {
    for (const key of keys) {
      const dialog = this.page.getByRole('dialog').last();
      await this.control(key, (await dialog.count()) ? dialog : this.page).click();
    }
  }

  fill(key: string, value: string): Promise<void> {
    const name = wording(key, this.look.language);
    return this.page.getByLabel(name).and(this.page.locator('input:visible, textarea:visible')).first().fill(value);
  }

  /** Opens a dialog, takes its shot and closes it with Escape. */
  async dialog(name: string, opener: string | Locator): Promise<void> {
    await (typeof opener === 'string' ? this.press(opener) : opener.click());
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.shot(name);
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Takes a screen that loads data through loading, failed, offline, loaded, and offline with what it loaded. */
  async everyState(account?: Account, params?: Record<string, string>): Promise<void> {
    const { page } = this;
    let fail: () => void;
    const failing = new Promise<void>((resolve) => (fail = resolve));
    await page.route(isApiCall, async (route) => {
      await failing;
      await route.fulfill({ status: 500 });
    });
    await this.open(account, params);
    await this.capture('loading');
    fail();
    await this.shot('failed', 'common.retry');
    await page.unroute(isApiCall);
    await this.offline('offline-unseen');
    await page.context().setOffline(false);
    await expect(this.text('common.offline')).toBeHidden();
    await expect(this.control('common.retry')).toBeHidden();
    await this.shot('loaded');
    await this.offline('offline');
  }

  async offline(name: string): Promise<void> {
    await this.page.context().setOffline(true);
    await this.shot(name, 'common.offline');
  }

  /** Waits for the screen to finish loading and to show the text named `saying`, then captures it. */
  async shot(name: string, saying?: string): Promise<void> {
    if (saying) await expect(this.text(saying)).toBeVisible();
    const spinners = this.page.getByRole('progressbar', { name: wording('common.loading', this.look.language) });
    await expect.poll(async () => (await spinners.count()) + this.pending.size, { intervals: [50] }).toBe(0);
    await this.capture(name);
  }

  /** Checks the screen as it is at each width. */
  async capture(name: string): Promise<void> {
    const { language, widths, textSize } = this.look;
    await this.page.mouse.move(0, 0);
    for (const width of widths) {
      const shot = `${language}-${width}${textSize ? '-large' : ''}/${this.screen}-${name}`;
      await this.resize(width);
      for (const fault of await faultsOf(this.page)) this.faults.push(`${shot}: ${fault}`);
      if (this.savesPictures) await this.savePictures(`test-results/screens/${shot}`, width);
    }
    await this.resize(widths[0]);
  }

  /** What is in view and, when there is more, the whole page. */
  private async savePictures(path: string, width: number): Promise<void> {
    await this.page.screenshot({ path: `${path}.png` });
    const more = await this.heightOutOfView();
    if (more === 0) return;
    await this.resize(width, more);
    await this.page.screenshot({ path: `${path}-whole.png` });
  }

  private heightOutOfView(): Promise<number> {
    return this.page.evaluate(() => {
      const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
      const scrollers = [...root.querySelectorAll('div')].filter((box) => getComputedStyle(box).overflowY === 'auto');
      return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
    });
  }

  private async resize(width: number, more = 0): Promise<void> {
    await this.page.setViewportSize({ width, height: Math.min(heights[width] + more, tallestShot) });
    // One frame for the app to hear of it, and one to draw.
    await this.page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  }
}
