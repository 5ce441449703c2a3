import { documentPlace, documentsStep, neededDocTypes, type Document, type Period } from '@scholarship/domain';

export const docTypesIn = (step: number, period: Period): string[] =>
  neededDocTypes(period).filter((docType) => documentPlace(period, docType).step === step);

/** The step that Next (1) or Back (-1) leads to. They pass over a documents step that asks for nothing. */
export function stepBeside(step: number, way: 1 | -1, period: Period): number {
  const empty = step + way === documentsStep && docTypesIn(documentsStep, period).length === 0;
  return step + (empty ? 2 * way : way);
}

export interface Attachments {
  applicationId: string | undefined;
  documents: Document[];
  /** Known from the list of applications too, when the documents themselves are not on this device. */
  attachedDocTypes: string[];
}
