import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareContent } from './sharing';

/** A4 in points. Android takes its margins from the page's CSS, and iOS from here. */
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** `name` has no extension. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...PAGE })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareContent({ name: `${name}.pdf`, mimeType: 'application/pdf' }, bytes);
}
