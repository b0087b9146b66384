import multipart from '@fastify/multipart';
import {
  cropQuery,
  DAY_MS,
  MEDIA_LIMITS,
  mediaKeyField,
  mediaQuery,
  mediaReply,
} from '@credit-book/core';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import type {Runtime} from '../runtime';
import {invalidFields, Refusal} from '../errors';
import type {Api} from '../http/api';
import {readImage, saveUpload} from './media';
import {UploadRoom} from './uploadRoom';

/** An upload costs far more than other requests. */
const UPLOAD_SHARE_OF_LIMIT = 0.1;

const unreadable = (): never => {
  throw invalidFields({file: 'invalid'});
};

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = request.isMultipart()
    ? await request.file().catch(unreadable)
    : undefined;
  const upload = await part?.toBuffer().catch(unreadable);
  if (!upload || part?.fieldname !== 'file') {
    throw invalidFields({file: 'required'});
  }
  if (part.file.truncated) throw new Refusal('too_large');
  return upload;
}

export function mediaRoutes(api: Api, runtime: Runtime): void {
  api.register(async (uploads: Api) => {
    await uploads.register(multipart, {
      // Its own check misses a file that passes the limit in its last chunk.
      throwFileSizeLimit: false,
      limits: {
        fileSize: MEDIA_LIMITS.bytes,
        files: 1,
        fields: 8,
        fieldSize: 1024,
      },
    });
    const max = Math.ceil(
      runtime.settings.rateLimitPerMinute * UPLOAD_SHARE_OF_LIMIT,
    );
    const room = new UploadRoom();
    uploads.post(
      '/media',
      {
        config: {action: 'picture.upload', rateLimit: {max}},
        schema: {
          summary: 'Upload an image as the multipart field "file"',
          querystring: cropQuery,
          response: {201: mediaReply},
        },
      },
      async (request, reply) => {
        const {caller, headers} = request;
        const {x, y, zoom} = request.query;
        const crop = zoom === undefined ? undefined : {x, y, zoom};
        const key = await room.hold(
          caller.userId,
          Number(headers['content-length']) || undefined,
          async () =>
            saveUpload(runtime, caller, await uploadedFile(request), crop),
        );
        reply.code(201);
        return {key};
      },
    );
  });

  api.get(
    '/media/:key',
    {
      config: {action: 'picture.read'},
      schema: {
        summary: 'An image, as JPEG',
        params: z.object({key: mediaKeyField}),
        querystring: mediaQuery,
      },
    },
    async ({caller, params, query}, reply) => {
      const bytes = await readImage(runtime, caller, params.key, query.size);
      reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${DAY_MS / 1000}`)
        .header('vary', 'authorization');
      return bytes;
    },
  );
}
