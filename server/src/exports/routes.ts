import {finished} from 'node:stream';
import {EXPORT_TYPES, exportQuery} from '@credit-book/core';
import {ownStoreId} from '../access/permit';
import {Refusal} from '../errors';
import type {Api} from '../http/api';
import type {Runtime} from '../runtime';
import {Exporter} from './exporter';

/** Each holds a file on the server's disk until it has been read. */
export const EXPORTS_AT_ONCE = 4;
/** Time enough to fetch a million entries over a poor connection. */
export const EXPORT_MS = 30 * 60_000;
const RETRY_SECONDS = 30;

export function exportRoutes(api: Api, runtime: Runtime): void {
  const exporter = new Exporter(runtime);
  const underWay = new Set<{storeId: string}>();

  api.get(
    '/export',
    {
      config: {action: 'store.export'},
      exposeHeadRoute: false,
      schema: {
        summary: 'The store’s customers or entries, as a CSV or XLSX file',
        querystring: exportQuery,
      },
    },
    async ({caller, query}, reply) => {
      const mine = {storeId: ownStoreId(caller)};
      const others = [...underWay].filter(
        ({storeId}) => storeId === mine.storeId,
      );
      if (others.length >= EXPORTS_AT_ONCE) {
        throw new Refusal('rate_limited', {retryAfter: RETRY_SECONDS});
      }
      underWay.add(mine);
      const ended = new AbortController();
      const deadline = setTimeout(() => reply.raw.destroy(), EXPORT_MS);
      // Also if the reader has gone already.
      finished(reply.raw, () => {
        clearTimeout(deadline);
        underWay.delete(mine);
        ended.abort();
      });

      try {
        const {name, bytes, stream} = await exporter.make(
          mine.storeId,
          query,
          ended.signal,
        );
        if (ended.signal.aborted) stream.destroy();
        ended.signal.throwIfAborted();
        const charset = query.format === 'csv' ? '; charset=utf-8' : '';
        reply
          .type(EXPORT_TYPES[query.format] + charset)
          .header('content-length', bytes)
          .header('content-disposition', `attachment; filename="${name}"`);
        return stream;
      } catch (error) {
        // A reader who left is no fault to log.
        throw ended.signal.aborted ? new Refusal('unavailable') : error;
      }
    },
  );
}
