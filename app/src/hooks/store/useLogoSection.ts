import {useMutation} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useRepository} from '../../context/Session';
import {
  keepPhoto,
  openKeptPhoto,
  photoForm,
} from '../../services/device/photoFiles';
import type {LocalPhoto} from '../../services/device/types';
import {ApiError} from '../../services/http/ApiError';
import {useKeptPhoto} from '../useKeptPhoto';
import {logoForm} from './storeForms';
import {useStoreSection, type SectionState} from './useStoreSection';

interface LogoSection extends SectionState {
  /** The stored logo, unless it is being removed or replaced. */
  logoKey: string | null;
  /** The picture that will replace it. */
  localUri: string | undefined;
  hasLogo: boolean;
  /** The chosen picture could not be kept on the device. */
  unkept: boolean;
  choose(photo: LocalPhoto): void;
  remove(): void;
}

/** The logo is saved by itself, so a failed upload holds up nothing else. */
export function useLogoSection(): LogoSection {
  const {uploadPicture} = useRepository();
  const {form, ...section} = useStoreSection({
    name: 'logo',
    schema: logoForm,
    typedFrom: ({logoKey}) => ({logoKey, photo: null}),
    async changeFrom({logoKey, photo}) {
      if (!photo) return {logoKey};
      const kept = await openKeptPhoto(photo);
      if (!kept) throw new ApiError('photo_missing', 409);
      return {logoKey: await uploadPicture(await photoForm(kept))};
    },
  });
  const [logoKey, photo] = useWatch({
    control: form.control,
    name: ['logoKey', 'photo'],
  });
  const localUri = useKeptPhoto(photo ?? undefined);
  const keeping = useMutation({mutationFn: keepPhoto, onSuccess: show});

  function show(ref: string | null): void {
    form.setValue('logoKey', null);
    form.setValue('photo', ref);
  }

  return {
    ...section,
    logoKey,
    localUri,
    hasLogo: Boolean(logoKey ?? photo),
    unkept: keeping.isError,
    choose: keeping.mutate,
    remove: () => show(null),
  };
}
