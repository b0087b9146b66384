import type {Language} from '@credit-book/core';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';

export function useTemplate(): UseMutationResult<unknown, Error, Language> {
  const {download} = useRepository();
  return useMutation({
    mutationFn: (lang: Language) =>
      download('/imports/template', {lang}, `customers-${lang}.xlsx`),
  });
}
