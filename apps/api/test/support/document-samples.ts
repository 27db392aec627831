import { ZipArchive } from 'archiver';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** The header of a Compound File Binary, the container of .doc and .xls files. */
export function buildCompoundFile(): Buffer {
  return Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]);
}

/** Builds an uncompressed ZIP, the container of OpenDocument and Office Open XML files. */
export async function buildZip(entries: Record<string, string>): Promise<Buffer> {
  const archive = new ZipArchive({ store: true });
  for (const [name, content] of Object.entries(entries)) archive.append(content, { name });
  const [content] = await Promise.all([buffer(archive), archive.finalize()]);
  return content;
}

export function buildLockedPdf(text: string): Promise<Buffer> {
  const document = new PDFDocument({ userPassword: 'secret' }).text(text);
  document.end();
  return buffer(document);
}
