import { PDFDocument } from '@cantoo/pdf-lib';
import { addDays, istanbulDay, neededDocTypes } from '@scholarship/domain';
import type { Person, TestServer } from '.';

const completeForm = (answers = {}) => ({
  answers: {
    fullName: 'Deneme Öğrenci',
    nationalId: '10000000146',
    birthDate: '2003-01-15',
    phone: '0500 000 00 00',
    university: 'Orta Doğu Teknik Üniversitesi',
    faculty: 'Mühendislik',
    classYear: '2',
    gpa: '3,45',
    parents: 'together',
    motherIncome: '0',
    fatherIncome: '12.500',
    otherIncome: '0',
    householdSize: '4',
    siblingsStudying: '1',
    familyHome: 'rented',
    housing: 'state_dormitory',
    otherAid: [],
    ...answers,
  },
  contactPerson: { name: 'Deneme Veli', relation: 'Anne', phone: '0530 000 00 00' },
  consentAccepted: true,
  declarationAccepted: true,
});

export const periodBody = (t: TestServer, fields = {}) => ({
  title: 'Deneme Bursu',
  type: 'new',
  opensAt: addDays(istanbulDay(t.clock.now()), -1),
  closesAt: addDays(istanbulDay(t.clock.now()), 20),
  requiredDocTypes: [],
  monthlyAmount: 4500,
  ...fields,
});

/** Open by the server's clock, and asking for no documents unless told to. */
export const openPeriod = (t: TestServer, staff: Person, fields = {}) =>
  staff.api.createPeriod({ body: periodBody(t, fields) });

export async function attachPdf(student: Person, id: string, docType: string) {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const body = new FormData();
  body.set('docType', docType);
  body.set('file', new Blob([await pdf.save()]), 'belge.pdf');
  return student.api.uploadDocument({ params: { id }, body });
}

/** A draft that Submit would accept. */
export async function readyDraft(t: TestServer, student: Person, period, answers = {}) {
  const { id } = await student.api.createApplication({ body: { periodId: period.id } });
  for (const docType of neededDocTypes(period)) await attachPdf(student, id, docType);
  const enrollmentConfirmed = period.type === 'continuation';
  return student.api.saveDraft({
    params: { id },
    body: { updatedAt: t.clock.now(), enrollmentConfirmed, ...completeForm(answers) },
  });
}

export async function submitted(t: TestServer, student: Person, period, answers = {}) {
  const { id } = await readyDraft(t, student, period, answers);
  return student.api.submitApplication({ params: { id } });
}

export async function approved(t: TestServer, student: Person, period, staff: Person) {
  const { id } = await submitted(t, student, period);
  await staff.api.changeStatus({ params: { id }, body: { from: 'submitted', to: 'under_review' } });
  return staff.api.changeStatus({ params: { id }, body: { from: 'under_review', to: 'approved' } });
}
