import type {MediaSize} from '@credit-book/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {keptPhotoQuery, pictureQuery} from '@/services/queries/pictures';

export function usePicture(
  key: string | null,
  size: MediaSize,
): UseQueryResult<string> {
  return useQuery(pictureQuery(useRepository(), key, size));
}

/** The address of a photo that waits on this device. */
export function useKeptPhoto(ref: string | undefined): string | undefined {
  return useQuery(keptPhotoQuery(ref)).data?.uri;
}
