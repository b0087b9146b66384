import type {Account} from '@credit-book/core';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {QrScanner} from '@/components/device/qrScanner/QrScanner';
import type {ScannerFault} from '@/components/device/qrScanner/types';
import {Dialog} from '@/components/Dialog';
import {FailureNotice, Notice, PermissionNotice} from '@/components/Notice';
import {Waiting} from '@/components/States';
import {Txt} from '@/components/Txt';
import {usePalette} from '@/context/Look';
import {failedWith} from '@/services/http/ApiError';
import {RADIUS} from '@/theme/metrics';
import {useLinking} from './useLinking';

interface Props {
  /** The ledger to link. Without one, the scanned person gets their own. */
  accountId?: string;
  onLinked(account: Account): void;
}

export function CodeScanner({accountId, onLinked}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const focused = useIsFocused();
  const linking = useLinking(accountId, onLinked);
  const {question, failure} = linking;
  const [fault, setFault] = useState<ScannerFault>();
  const [round, setRound] = useState(0);

  function again(): void {
    linking.reset();
    setFault(undefined);
    setRound(round + 1);
  }

  return (
    <>
      {fault === 'denied' && <PermissionNotice need="camera" />}
      {fault === 'no_camera' && (
        <Notice
          tone="warning"
          icon="no-photography"
          text={t('owner.scan.noCamera')}
        />
      )}
      {failedWith(failure, 'already_linked') ? (
        <Notice tone="danger" text={t('owner.scan.hasLedger')} />
      ) : (
        <FailureNotice error={failure} />
      )}
      {!fault && (
        <>
          <QrScanner
            key={round}
            active={focused}
            onCode={linking.scanned}
            onUnavailable={setFault}
            style={[styles.camera, {backgroundColor: palette.line}]}
          />
          {linking.busy ? (
            <Waiting />
          ) : (
            <Txt tone="neutral" align="center">
              {t('owner.scan.help')}
            </Txt>
          )}
        </>
      )}
      {fault || failure ? (
        <Button
          look="tinted"
          icon="qr-code-scanner"
          title={t('owner.scan.again')}
          onPress={again}
        />
      ) : null}
      {question && (
        <Dialog
          title={t('owner.scan.isThis', {name: question.accountName})}
          onClose={linking.reset}>
          <Txt>
            {t('owner.scan.isThisHelp', {
              scanned: question.displayName,
              name: question.accountName,
            })}
          </Txt>
          <Button
            title={t('owner.scan.yes')}
            onPress={() => linking.answer(true)}
          />
          {!accountId && (
            <Button
              look="tinted"
              title={t('owner.scan.someoneElse')}
              onPress={() => linking.answer(false)}
            />
          )}
          <Button
            look="plain"
            title={t('common.cancel')}
            onPress={linking.reset}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {aspectRatio: 1, borderRadius: RADIUS},
});
