import { documentsStep } from '@scholarship/domain';
import { expect, sampleJpeg, samplePdf } from '../../support';
import type { Stop, Visitor } from '../visitor';
import { drafting, inDays, type World } from '../world';

async function openSlot(ui: Visitor, { demo }: World) {
  const { student, form } = await drafting(demo, { currentStep: documentsStep });
  await ui.open(student, form);
  return ui.page.getByTestId('slot-student_certificate');
}

async function choose(ui: Visitor, slot, file): Promise<void> {
  const chooser = ui.page.waitForEvent('filechooser');
  await ui.control('documents.chooseFile', slot).click();
  await (await chooser).setFiles(file);
}

const formOf = ({ foundation }: World, title: string) => ({
  foundationId: foundation.id,
  periodId: foundation.periods.find((period) => period.title === title).id,
});

export const applicationForm: Record<string, Stop> = {
  'the introduction in every state': (ui, world) => ui.everyState(world.newcomer, formOf(world, 'Lisans Bursu')),

  async 'a blank form'(ui, world) {
    await ui.open(await world.demo.student(), formOf(world, 'Lisans Bursu'));
    await ui.press('form.start', 'common.next');
    await ui.shot('step-1-errors');
    await ui.page.getByRole('tab').last().click();
    await ui.shot('step-6-incomplete');
  },

  async 'six steps and the receipt'(ui, { demo }) {
    const { student, id, form } = await drafting(demo);
    await student.api.attach(id, 'student_certificate', await sampleJpeg());
    await student.api.attach(id, 'transcript', await samplePdf());
    await ui.open(student, form);
    for (const step of [1, 2, 3, 4, 5]) {
      await ui.shot(`step-${step}`);
      await ui.press('common.next');
    }
    await ui.press('form.consentTick', 'form.declarationTick');
    await ui.shot('step-6');
    await ui.press('form.submit');
    await ui.shot('receipt', 'form.viewApplication');
  },

  async 'a renewal'(ui, { demo }) {
    const [student, { staff }] = [await demo.student(), await demo.foundation('Deneme Eğitim Vakfı')];
    await demo.approved(student, await demo.period(staff), staff);
    const period = await demo.period(staff, { title: 'Burs Yenileme', type: 'continuation' });
    await ui.open(student, { foundationId: period.foundationId, periodId: period.id });
    await ui.shot('renewal-intro');
    await ui.press('form.fillFromLast', 'common.next');
    await ui.shot('renewal-step-2');
  },

  async 'a closed draft'(ui, { demo }) {
    const { student, staff, period, form } = await drafting(demo);
    await staff.api.updatePeriod({ params: { id: period.id }, body: { closesAt: inDays(-1) } });
    await ui.open(student, form);
    await ui.shot('closed');
    await ui.dialog('discard', 'form.discard');
  },

  async 'camera, crop and viewer'(ui, world) {
    await ui.page.context().grantPermissions(['camera']);
    const slot = await openSlot(ui, world);
    await ui.shot('step-5-empty');
    await ui.control('documents.camera', slot).click();
    await expect(ui.control('documents.takePhoto')).toBeEnabled();
    await ui.shot('camera');
    await ui.press('documents.takePhoto');
    await expect(ui.control('documents.usePhoto')).toBeEnabled();
    await ui.shot('crop');
    await ui.press('documents.usePhoto');
    await ui.dialog('viewer', ui.control('documents.open', slot));
  },

  async 'camera denied, a failed upload and offline'(ui, world) {
    await ui.page.context().grantPermissions([]);
    const slot = await openSlot(ui, world);
    await ui.control('documents.camera', slot).click();
    await ui.shot('camera-denied', 'documents.cameraDeniedBrowser');
    await ui.page.route('**/applications/*/documents', (route) => route.fulfill({ status: 500 }));
    await choose(ui, ui.page.getByRole('dialog'), await samplePdf());
    await expect(ui.page.getByRole('dialog')).toBeHidden();
    await expect(ui.control('common.retry', slot)).toBeVisible();
    await ui.shot('upload-failed');
    await ui.offline('step-5-offline');
  },
};
