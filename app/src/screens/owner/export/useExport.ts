import {exportFileName, type Day, type ExportRequest} from '@credit-book/core';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useRepository} from '@/context/Session';
import type {Handover} from '@/services/device/downloads/types';

type Exporting = UseMutationResult<
  {name: string; handover: Handover},
  Error,
  ExportRequest
>;

/** Leaving the screen gives the file up, so that no share sheet opens over another. */
export function useExport(today: Day): Exporting {
  const repository = useRepository();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  return useMutation({
    async mutationFn(request) {
      const {signal} = (running.current = new AbortController());
      const name = exportFileName(request, today);
      return {
        name,
        handover: await repository.download('/export', request, name, signal),
      };
    },
  });
}
