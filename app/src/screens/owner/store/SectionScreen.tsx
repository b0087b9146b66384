import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {FailureNotice, Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import type {SectionState} from '../../../hooks/store/useStoreSection';
import {failedWith} from '../../../services/http/ApiError';
import {ClashDialog} from './ClashDialog';

interface Props extends PropsWithChildren {
  section: SectionState;
  /** Why Save did nothing, when the cause may be out of view. */
  refusal?: string;
}

/** The frame of each section's editor. A failure shows beside Save, where the owner is looking. */
export function SectionScreen({section, refusal, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {failure, clash} = section;
  return (
    <Screen
      footer={
        <>
          {refusal ? (
            <Notice tone="danger" text={refusal} />
          ) : (
            <SaveFailure error={failure} />
          )}
          <ButtonRow>
            {failure ? (
              <Button
                grow
                look="tinted"
                title={t('store.edit.later')}
                onPress={section.finishLater}
              />
            ) : null}
            <Button
              grow
              title={t('common.save')}
              busy={section.busy}
              onPress={section.save}
            />
          </ButtonRow>
        </>
      }>
      {section.resumed && (
        <Notice icon="history" text={t('store.edit.resumed')} />
      )}
      {children}
      {clash && <ClashDialog clash={clash} />}
    </Screen>
  );
}

/** For a form with a draft. */
export function SaveFailure({error}: {error: unknown}): ReactNode {
  const {t} = useTranslation();
  return failedWith(error, 'network') ? (
    <Notice tone="danger" icon="cloud-off" text={t('store.edit.offline')} />
  ) : (
    <FailureNotice error={error} />
  );
}
