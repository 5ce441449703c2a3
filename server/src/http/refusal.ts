import { toProblems, type FieldFault, type Language, type RefusalReply, type Wording } from '@scholarship/domain';

/** A request that is turned down, with the reason in every language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Wording,
    readonly extra: { faults?: FieldFault[]; [field: string]: unknown } = {},
  ) {
    super(text.en);
  }

  reply(language: Language): RefusalReply {
    const { faults, ...rest } = this.extra;
    const problems = faults && toProblems(faults, language);
    return { code: this.code, message: this.text[language], problems, ...rest };
  }
}

export function invalid(faults: FieldFault[]): Refusal {
  const several = { tr: 'Bazı alanların düzeltilmesi gerekiyor.', en: 'Some fields need correcting.' };
  return new Refusal(422, 'invalid', faults.length === 1 && faults[0] ? faults[0].text : several, { faults });
}

/** A refusal that a form shows beside one field. */
export const refuseField = (status: number, code: string, field: string, text: Wording): Refusal =>
  new Refusal(status, code, text, { faults: [{ field, text }] });

export const malformed = (): Refusal =>
  new Refusal(400, 'malformed', { tr: 'İstek okunamadı.', en: 'The request could not be read.' });

export const signedOut = (): Refusal =>
  new Refusal(401, 'signed_out', { tr: 'Devam etmek için giriş yapın.', en: 'Sign in to continue.' });

export const forbidden = (): Refusal =>
  new Refusal(403, 'forbidden', { tr: 'Buna erişim yetkiniz yok.', en: 'You do not have access to this.' });

export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', {
    tr: 'Aradığınız kayıt bulunamadı. Silinmiş olabilir.',
    en: 'This was not found. It may have been deleted.',
  });

export const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', {
    tr: 'Hizmete şu an ulaşılamıyor. Birazdan yeniden deneyin.',
    en: 'The service is unavailable right now. Try again shortly.',
  });

/** The row, or a 404. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw notFound();
  return row;
}
