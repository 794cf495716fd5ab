import type { Printout } from './sheet';

/** The PDF library is large, so it loads when it is first needed. */
export async function renderPdf(printout: Printout): Promise<Uint8Array> {
  const { toPdf } = await import('./pdf');
  return toPdf(printout);
}
