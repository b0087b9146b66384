import type {Atlas} from '@credit-book/core';
import {readPackText} from './packFiles';

let loading: Promise<Atlas> | undefined;

/** Read once, or again after a failure. */
export function loadAtlas(): Promise<Atlas> {
  loading ??= readPackText('atlas.json')
    .then(JSON.parse)
    .catch(error => {
      loading = undefined;
      throw error;
    });
  return loading;
}
