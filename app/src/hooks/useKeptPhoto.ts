import {skipToken, useQuery} from '@tanstack/react-query';
import {openKeptPhoto} from '../services/device/photoFiles';
import {keys} from './queryKeys';

/** The address of a photo that waits on this device. */
export function useKeptPhoto(ref: string | undefined): string | undefined {
  return useQuery({
    queryKey: keys.keptPhoto(ref ?? ''),
    queryFn: ref ? () => openKeptPhoto(ref) : skipToken,
    staleTime: 'static',
    meta: {saved: false},
  }).data?.uri;
}
