import { extractText } from 'unpdf';

/** The text of each page of a PDF, as a reader's search would see it. */
export async function pdfPages(bytes: Uint8Array | string): Promise<string[]> {
  return (await extractText(new Uint8Array(Buffer.from(bytes)))).text;
}

/** The text of a whole PDF, with every run of white space as one space. */
export async function pdfText(bytes: Uint8Array | string): Promise<string> {
  return (await pdfPages(bytes)).join(' ').replace(/\s+/g, ' ');
}
