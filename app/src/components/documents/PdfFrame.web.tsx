import type { ComponentType, ReactElement } from 'react';

interface Props {
  url: string;
  title: string;
}

function Frame({ url, title }: Props): ReactElement {
  return <iframe src={`${url}#navpanes=0&view=FitH`} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}

/** Browsers on touch devices show no PDF in a frame, or only its first page. */
export const PdfFrame: ComponentType<Props> | null =
  navigator.pdfViewerEnabled && matchMedia('(pointer: fine)').matches ? Frame : null;
