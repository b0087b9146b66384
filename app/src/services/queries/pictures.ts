import type {MediaSize} from '@credit-book/core';
import {skipToken, type UseQueryOptions} from '@tanstack/react-query';
import {openKeptPhoto} from '../device/pictures/photoFiles';
import type {LocalPhoto} from '../device/pictures/types';
import type {Repository} from '../repository';
import {UNSAVED} from './copies';

/** A stored picture as a data URI. A key's picture never changes, and thumbnails are kept for offline. */
export function pictureQuery(
  {picture}: Repository,
  key: string | null,
  size: MediaSize,
): UseQueryOptions<string> {
  return {
    queryKey: ['picture', key ?? '', size],
    queryFn: key ? () => picture(key, size) : skipToken,
    // One that failed to load is tried again when the connection returns.
    staleTime: query => (query.state.data ? 'static' : 0),
    meta: {saved: size === 'thumb'},
  };
}

/** A photo that waits on this device. */
export function keptPhotoQuery(
  ref: string | undefined,
): UseQueryOptions<LocalPhoto | null> {
  return {
    queryKey: ['kept-photo', ref ?? ''],
    queryFn: ref ? () => openKeptPhoto(ref) : skipToken,
    staleTime: 'static',
    meta: UNSAVED,
  };
}
