import {once} from 'node:events';
import {startThread} from '../threads';
import type {Sheet} from './sheet';
import type {WorkbookPart} from './xlsxWorker';

const HEAP_MB = 512;

/** The library builds a workbook in one step, which would hold up every other request. */
export async function* xlsxOf({
  pages,
  ...layout
}: Sheet): AsyncIterable<Uint8Array> {
  const thread = startThread('exports/xlsxWorker', HEAP_MB);
  const send = (part: WorkbookPart): void => thread.postMessage(part);
  const written = once(thread, 'message');
  // It may fail before it is awaited.
  written.catch(() => {});
  try {
    for await (const rows of pages) send({rows});
    send({layout});
    yield (await written)[0];
  } finally {
    await thread.terminate();
  }
}
