import type { ComponentType } from 'react';

/** A phone cannot show a PDF inside the app, and hands it to its own viewer instead. */
export const PdfFrame: ComponentType<{ url: string; title: string }> | null = null;
