import { isDeepStrictEqual } from 'node:util';
import { formatDateInput, type Seen, type Wording } from '@scholarship/domain';
import { Refusal } from './refusal';

const changedMeanwhile: Wording = {
  tr: 'Siz düzenlerken bu kayıt değişti. Yazdıklarınız duruyor; kontrol edip yeniden kaydedin.',
  en: 'This changed while you were editing. Your edits are still here: check them and save again.',
};

function nowReads(value: unknown): Wording {
  if (typeof value === 'object' || value === '')
    return { tr: 'Bu alan az önce değiştirildi.', en: 'This field has just been changed.' };
  const text = formatDateInput(String(value));
  return { tr: `Şu an kayıtlı olan: “${text}”`, en: `Now saved as: “${text}”` };
}

/** Refuses a save that would overwrite a value its author never saw. Read `current` under the row's lock. */
export function assertAsSeen(seen: Seen, current: object): void {
  const faults = Object.entries(current)
    .filter(([field, value]) => seen && field in seen && !isDeepStrictEqual(seen[field], value))
    .map(([field, value]) => ({ field, text: nowReads(value) }));
  if (faults.length) throw new Refusal(409, 'changed_meanwhile', changedMeanwhile, { faults });
}
