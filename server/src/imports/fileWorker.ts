import {parentPort} from 'node:worker_threads';
import type {ErrorBody, ImportPreview} from '@credit-book/core';
import {Refusal} from '../errors';
import {readFile, type FileToRead} from './readFile';

export type WorkerReply = {preview: ImportPreview} | ErrorBody;

// Any other error ends the thread, and reaches the server as its `error` event.
parentPort!.on('message', async (file: FileToRead) => {
  let reply: WorkerReply;
  try {
    reply = {preview: await readFile(file)};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply = error.body;
  }
  parentPort!.postMessage(reply);
});
