import { createHash } from 'node:crypto';

const SALT = Buffer.alloc(8, 1);

/** A revision 5 security handler that checks `password`. Its Identity filters leave the streams unencrypted. */
function createEncryptionEntries(password: string) {
  const hash = createHash('sha256').update(password).update(SALT).digest();
  const passwordEntry = Buffer.concat([hash, SALT, SALT]).toString('hex');
  const filler = (byteCount: number) => `<${'00'.repeat(byteCount)}>`;
  return `/ID [${filler(16)} ${filler(16)}] /Encrypt << /Filter /Standard /V 5 /R 5 /Length 256 /P -4
    /StmF /Identity /StrF /Identity /CF << >> /U <${passwordEntry}> /O ${filler(48)}
    /UE ${filler(32)} /OE ${filler(32)} /Perms ${filler(16)} >>`;
}

/** Returns the PDF operators that draw `text` on a 600 by 800 page. `matrix` rotates it. */
export function drawText(text: string, left: number, top: number, matrix = '1 0 0 1') {
  return `BT /F1 10 Tf ${matrix} ${left} ${790 - top} Tm (${text}) Tj ET\n`;
}

/** Returns a PDF with one page for each content stream. */
export function createPdf(contentStreams: string[], password?: string) {
  const pageReferences = contentStreams.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${contentStreams.length} /MediaBox [0 0 600 800] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...contentStreams.flatMap((stream, index) => [
      `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.7\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${password ? createEncryptionEntries(password) : ''} >>`;
  return Buffer.from(`${body}${crossReferences}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF`, 'latin1');
}
