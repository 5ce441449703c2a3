import type { Locator, Page } from '@playwright/test';
import type { Period } from '@scholarship/domain';
import { expect } from './support';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const box = (page: Page, name: string): Locator => page.getByRole('checkbox', { name });
export const radio = (page: Page, name: string): Locator => page.getByRole('radio', { name, exact: true });
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();
export const stepTab = (page: Page, step: number): Locator => page.getByRole('tab', { name: `Step ${step}:` });
export const receipt = (page: Page): Locator => page.getByRole('heading', { name: 'Application submitted' });

export const openForm = (page: Page, period: Period) =>
  page.goto(`/app/foundations/${period.foundationId}/apply/${period.id}`);

/** Every request but those for the app's own files. */
export const apiCalls = ({ pathname }: URL): boolean => !pathname.startsWith('/app/');

export async function fill(page: Page, answers: Record<string, string>, choices: string[] = []): Promise<void> {
  for (const [name, value] of Object.entries(answers)) await field(page, name).fill(value);
  for (const name of choices) await radio(page, name).click();
}

export async function choose(within: Locator, file: ChosenFile): Promise<void> {
  const [chooser] = await Promise.all([
    within.page().waitForEvent('filechooser'),
    button(within, 'Choose file').click(),
  ]);
  await chooser.setFiles(file);
}

export async function attach(page: Page, docType: string, file: ChosenFile): Promise<void> {
  const slot = page.getByTestId(`slot-${docType}`);
  await choose(slot, file);
  await expect(button(slot, /^Remove/)).toBeVisible();
}
