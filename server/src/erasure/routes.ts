import {setTimeout as pause} from 'node:timers/promises';
import * as z from 'zod';
import type {Runtime} from '../runtime';
import {idParams, NO_CONTENT, type Api} from '../http/api';
import {beginErasure, finishErasure, wasErased} from './erasure';

/** Most deletions are complete by then. A larger one goes on after its reply. */
const REPLY_WITHIN_MS = 3000;

export function erasureRoutes(api: Api, runtime: Runtime): void {
  api.delete(
    '/me',
    {
      config: {action: 'self.erase'},
      schema: {summary: 'Delete the user’s data', response: NO_CONTENT},
    },
    async ({caller}, reply) => {
      const erasure = await beginErasure(runtime, caller);
      await Promise.race([
        runtime.jobs.run(stopping => finishErasure(runtime, erasure, stopping)),
        pause(REPLY_WITHIN_MS, undefined, {ref: false}),
      ]);
      return reply.code(204).send();
    },
  );

  api.get(
    '/erasures/:id',
    {
      // The device that asks has no token that still works.
      config: {action: 'public'},
      schema: {
        summary: 'Whether the user with this id has deleted their data',
        params: idParams,
        response: {200: z.object({erased: z.boolean()})},
      },
    },
    async ({params}) => ({erased: await wasErased(runtime, params.id)}),
  );
}
