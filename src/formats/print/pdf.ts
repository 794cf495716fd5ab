import { degrees, PDFDocument, PrintScaling, StandardFonts } from '@cantoo/pdf-lib';

import { POINTS_PER_MM, type Printout } from './sheet';

const ANCHOR_FRACTION = { start: 0, middle: 0.5, end: 1 };

/** The built-in Helvetica is Western European. Other letters lose their accents or become "?". */
function printable(text: string, characterSet: Set<number>): string {
  const supported = (letters: string) =>
    [...letters].every((letter) => characterSet.has(letter.codePointAt(0)!));
  return [...text.normalize('NFC')]
    .map(
      (letter) => [letter, letter.normalize('NFKD').replace(/\p{M}/gu, '')].find(supported) ?? '?',
    )
    .join('');
}

export async function toPdf({ title, widthMm, heightMm, pages }: Printout): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Sight Marks');
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const characterSet = new Set(regular.getCharacterSet());
  const point = (x: number, y: number) => ({
    x: x * POINTS_PER_MM,
    y: (heightMm - y) * POINTS_PER_MM,
  });

  for (const shapes of pages) {
    const page = pdf.addPage([widthMm * POINTS_PER_MM, heightMm * POINTS_PER_MM]);
    for (const shape of shapes) {
      if (shape.kind === 'line') {
        const thickness = shape.widthMm * POINTS_PER_MM;
        page.drawLine({
          start: point(shape.x1, shape.y1),
          end: point(shape.x2, shape.y2),
          thickness,
        });
        continue;
      }
      const font = shape.bold ? bold : regular;
      const text = printable(shape.text, characterSet);
      const backMm = font.widthOfTextAtSize(text, shape.sizeMm) * ANCHOR_FRACTION[shape.anchor];
      page.drawText(text, {
        ...(shape.turned ? point(shape.x, shape.y - backMm) : point(shape.x - backMm, shape.y)),
        font,
        size: shape.sizeMm * POINTS_PER_MM,
        rotate: degrees(shape.turned ? -90 : 0),
      });
    }
  }
  return pdf.save({ useObjectStreams: false });
}
