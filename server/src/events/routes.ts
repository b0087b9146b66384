import {PassThrough} from 'node:stream';
import {sessionFinder} from '../auth/sessions';
import type {Runtime} from '../runtime';
import type {Api} from '../http/api';
import type {Subscriber} from './hub';

const HEARTBEAT_MS = 25_000;
const STREAMS_PER_USER = 32;

export function eventRoutes(api: Api, runtime: Runtime): void {
  const findSession = sessionFinder(runtime);

  api.get(
    '/events',
    {
      config: {action: 'events.listen'},
      exposeHeadRoute: false,
      schema: {
        summary: 'Server-sent events naming the account or store that changed',
      },
    },
    (request, reply) => {
      const {userId, sessionId} = request.caller;
      const stream = new PassThrough();
      const write = (text: string): void => {
        // A client that has stopped reading fetches afresh when it comes back.
        if (stream.writable && !stream.write(text)) stream.destroy();
      };
      const subscriber: Subscriber = {
        userId,
        sessionId,
        send: event => write(`data: ${JSON.stringify(event)}\n\n`),
        end() {
          unsubscribe();
          stream.end();
        },
      };
      const unsubscribe = runtime.events.subscribe(subscriber);
      const own = runtime.events.subscribersOf(userId);
      if (
        runtime.settings.rateLimitPerMinute &&
        own.length > STREAMS_PER_USER
      ) {
        own[0]?.end();
      }

      // The check catches a sign-out that came just before subscribing, or whose notice was lost.
      const beat = (): void => {
        write(':\n\n');
        findSession(sessionId).then(
          session => session ?? subscriber.end(),
          subscriber.end,
        );
      };
      const heartbeat = setInterval(beat, HEARTBEAT_MS);
      stream.once('close', () => {
        clearInterval(heartbeat);
        unsubscribe();
      });
      beat();

      reply
        .type('text/event-stream; charset=utf-8')
        .header('x-accel-buffering', 'no')
        .send(stream);
    },
  );
}
