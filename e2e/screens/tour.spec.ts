// Visits every screen in each of its states and checks it. Under everyLook.config.ts it also saves pictures.
import { test as base, expect, setTextSize } from '../support';
import { screenPaths } from './appSource';
import { usualLook, type Look } from './looks';
import { guest } from './stops/guest';
import { moderator } from './stops/moderator';
import { staff } from './stops/staff';
import { student } from './stops/student';
import { Visitor } from './visitor';
import { buildWorld, type World } from './world';

const tour = { guest, student, staff, moderator };

const test = base.extend<{ look?: Look }, { world: World }>({
  look: [undefined, { option: true }],
  world: [async ({ demo }, use) => use(await buildWorld(demo)), { scope: 'worker', timeout: 120_000 }],
});

test.describe.configure({ mode: 'parallel' });

test('the tour visits every registered screen', () => {
  const visited = new Set(Object.values(tour).flatMap(Object.keys));
  expect([...visited].sort()).toEqual(Object.keys(screenPaths).sort());
});

for (const [role, screens] of Object.entries(tour)) {
  test.describe(role, () => {
    test.use({
      locale: ({ look }, use) => use({ tr: 'tr-TR', en: 'en-GB' }[(look ?? usualLook[role]).language]),
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [screen, stops] of Object.entries(screens)) {
      for (const [name, stop] of Object.entries(stops)) {
        test(`${screen}: ${name}`, async ({ page, world, look }) => {
          const { widths, ...rest } = look ?? usualLook[role];
          const atDesk = role === 'staff' || role === 'moderator';
          const fitting = { ...rest, widths: widths.filter((width) => atDesk || width < 1280) };
          if (rest.textSize) await setTextSize(page, rest.textSize);
          const visitor = new Visitor(page, screen, fitting, Boolean(look));
          await stop(visitor, world);
          expect(visitor.faults).toEqual([]);
        });
      }
    }
  });
}
