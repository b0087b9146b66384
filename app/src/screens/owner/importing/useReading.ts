import {
  IMPORT_LIMITS,
  type ImportPreview,
  type PreviewOption,
} from '@credit-book/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useRepository} from '@/context/Session';
import type {ListFile} from '@/services/device/listFile/types';
import {ApiError} from '@/services/http/ApiError';

/** A file, or rows that were pasted. */
export type Source = ListFile | string;
export type Answers = Partial<Record<PreviewOption, string>>;

interface Request {
  source: Source;
  answers: Answers;
}

export interface Reading {
  /** The last that succeeded. */
  read: (Request & {preview: ImportPreview; serial: number}) | undefined;
  busy: boolean;
  error: unknown;
  open(source: Source, answers?: Answers): void;
  close(): void;
}

function formOf({source, answers}: Request): FormData {
  const form = new FormData();
  for (const [option, value] of Object.entries(answers))
    form.append(option, value);
  if (typeof source === 'string') form.append('text', source);
  else if ((source.bytes ?? 0) > IMPORT_LIMITS.bytes)
    throw new ApiError('too_large', 413);
  else form.append('file', source.part);
  return form;
}

export function useReading(): Reading {
  const {previewImport} = useRepository();
  const [read, setRead] = useState<Reading['read']>();
  const request = useMutation({
    mutationFn: async (asked: Request) => previewImport(formOf(asked)),
    gcTime: 0,
  });
  return {
    read,
    busy: request.isPending,
    error: request.error,
    open: (source, answers = {}) =>
      request.mutate(
        {source, answers},
        {
          onSuccess: (preview, asked) =>
            setRead({...asked, preview, serial: (read?.serial ?? 0) + 1}),
        },
      ),
    close() {
      request.reset();
      setRead(undefined);
    },
  };
}
