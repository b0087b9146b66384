import {WHOLE_PICTURE, type Crop} from '@credit-book/core';
import {useMutation} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import * as z from 'zod';
import {useRepository} from '@/context/Session';
import {useKeptPhoto} from '@/hooks/data/usePicture';
import {
  keepPhoto,
  openKeptPhoto,
  photoForm,
} from '@/services/device/pictures/photoFiles';
import type {LocalPhoto} from '@/services/device/pictures/types';
import {ApiError} from '@/services/http/ApiError';
import {logoForm} from './storeForms';
import {useStoreSection, type SectionState} from './useStoreSection';

interface LogoSection extends SectionState {
  /** The stored logo, unless it is being removed or replaced. */
  logoKey: string | null;
  /** The picture that will replace it. */
  localUri: string | undefined;
  /** The square of that picture which becomes the logo. */
  crop: Crop;
  hasLogo: boolean;
  /** The chosen picture could not be kept on the device. */
  unkept: boolean;
  choose(photo: LocalPhoto): void;
  setCrop(crop: Crop): void;
  remove(): void;
}

const croppedLogoForm = logoForm.extend({crop: z.custom<Crop>().optional()});

/** The logo is saved by itself, so a failed upload holds up nothing else. */
export function useLogoSection(): LogoSection {
  const {uploadPicture} = useRepository();
  const {form, ...section} = useStoreSection({
    name: 'logo',
    schema: croppedLogoForm,
    typedFrom: ({logoKey}) => ({logoKey, photo: null, crop: WHOLE_PICTURE}),
    async changeFrom({logoKey, photo, crop = WHOLE_PICTURE}) {
      if (!photo) return {logoKey};
      const kept = await openKeptPhoto(photo);
      if (!kept) throw new ApiError('photo_missing', 409);
      return {logoKey: await uploadPicture(await photoForm(kept), crop)};
    },
  });
  const [logoKey, photo, crop = WHOLE_PICTURE] = useWatch({
    control: form.control,
    name: ['logoKey', 'photo', 'crop'],
  });
  const localUri = useKeptPhoto(photo ?? undefined);
  const keeping = useMutation({mutationFn: keepPhoto, onSuccess: show});

  function show(ref: string | null): void {
    form.setValue('logoKey', null);
    form.setValue('photo', ref);
    form.setValue('crop', WHOLE_PICTURE);
  }

  return {
    ...section,
    logoKey,
    localUri,
    crop,
    hasLogo: Boolean(logoKey ?? photo),
    unkept: keeping.isError,
    choose: keeping.mutate,
    setCrop: chosen => form.setValue('crop', chosen),
    remove: () => show(null),
  };
}
