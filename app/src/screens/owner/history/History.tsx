import type {EntryType} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, Chips} from '@/components/Chips';
import {EntryList} from '@/components/ledger/EntryList';
import {Screen} from '@/components/Screen';
import {useFormat} from '@/context/Localisation';
import {useOwnStore} from '@/context/OwnStore';
import {useHistory} from '@/hooks/data/useLedger';
import {useToday} from '@/hooks/useNow';
import {RangeDialog, type DayRange} from '../calendar/RangeDialog';
import {useUnsentHistory} from '../outbox/useUnsentLines';

export function History(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {currency, timeZone} = useOwnStore();
  const today = useToday(timeZone);
  const [type, setType] = useState<EntryType>();
  const [{from, to}, setRange] = useState<DayRange>({});
  const [choosing, setChoosing] = useState(false);
  const entries = useHistory({type, from, to});
  const unsent = useUnsentHistory({type, from, to});

  function dates(): string {
    if (!from || !to) return t('owner.history.anyDate');
    return from === to
      ? format.date(from)
      : t('owner.history.range', {
          from: format.date(from),
          to: format.date(to),
        });
  }

  return (
    <Screen scroll={false}>
      <EntryList
        entries={entries}
        unsent={unsent}
        currency={currency}
        timeZone={timeZone}
        emptyText={t(
          type || from ? 'owner.history.noMatch' : 'owner.history.empty',
        )}
        header={
          <>
            <Chips<EntryType | undefined>
              label={t('owner.history.type')}
              value={type}
              onChange={setType}
              options={[
                {value: undefined, label: t('owner.history.all')},
                {value: 'charge', label: t('owner.history.charge')},
                {value: 'payment', label: t('owner.history.payment')},
              ]}
            />
            <Chip
              icon="date-range"
              label={dates()}
              chosen={Boolean(from)}
              style={styles.dates}
              onPress={() => setChoosing(true)}
            />
          </>
        }
      />
      {choosing && (
        <RangeDialog
          range={{from, to}}
          today={today}
          onClose={() => setChoosing(false)}
          onChoose={range => {
            setRange(range);
            setChoosing(false);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({dates: {alignSelf: 'flex-start'}});
