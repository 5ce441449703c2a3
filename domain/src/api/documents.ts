import * as z from 'zod';
import { fields } from './fields';
import { route, type Page, type SignedLink } from './route';

export const documentMimeTypes = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type DocumentMimeType = (typeof documentMimeTypes)[number];

export interface Document {
  id: string;
  applicationId: string;
  docType: string;
  fileName: string;
  storageId: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  uploadedAt: string;
  /** The client's key for the upload that made it. */
  uploadId: string | null;
  /** Set when it answers a request from staff. */
  requestId: string | null;
  /** Each opening by staff, oldest first. */
  openedAt: string[];
}

export interface DocumentRequest {
  id: string;
  applicationId: string;
  docType: string;
  reason: string;
  createdAt: string;
  answeredAt: string | null;
}

export interface DocumentLink extends SignedLink {
  /** For the student's own images only. */
  thumbnailUrl: string | null;
}

/** The text parts that travel with `file`. Sending an `uploadId` again returns the document it made. */
export const uploadFields = z.object({
  docType: fields.shortText,
  uploadId: fields.shortText.optional(),
  fileName: fields.shortText.optional(),
});

export const documentRoutes = {
  // Students. The upload is multipart.
  uploadDocument: route<Document>()('POST', '/applications/:id/documents'),
  reuseDocuments: route<Page<Document>>()('POST', '/applications/:id/documents/reuse', {
    body: z.object({ documentIds: z.array(fields.id).min(1).max(60) }),
  }),
  listReusableDocuments: route<Page<Document>>()('GET', '/applications/:id/documents/reusable'),
  deleteDocument: route()('DELETE', '/documents/:id'),
  // The student, or that foundation's staff.
  getDocumentLink: route<DocumentLink>()('GET', '/documents/:id/link'),
  // Public: the signed token is the permission.
  downloadDocument: route()('GET', '/files/:token'),
  // Staff. A request can be withdrawn until a file answers it.
  requestDocument: route<DocumentRequest>()('POST', '/applications/:id/document-requests', {
    body: z.object({ docType: fields.shortText, reason: fields.longText }),
  }),
  withdrawDocumentRequest: route()('DELETE', '/applications/:id/document-requests/:requestId'),
};
