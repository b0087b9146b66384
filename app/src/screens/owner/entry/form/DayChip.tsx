import {addDays, choosableDays, type Day} from '@credit-book/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Chip, Chips} from '@/components/Chips';
import {Dialog} from '@/components/Dialog';
import {useFormat} from '@/context/Localisation';
import {useOwnStore} from '@/context/OwnStore';
import {useToday} from '@/hooks/useNow';
import {DayPicker} from '@/screens/owner/calendar/DayPicker';
import type {Movement} from '../movement';

interface Props {
  movement: Movement;
  onChange(movement: Movement): void;
}

/** Today, unless the shop chooses an earlier day. */
export function DayChip({movement, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday(useOwnStore().timeZone);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const day = movement.day ?? today;
  const named = format.day(day, today);
  const since = movement.kind === 'opening';

  function pick(picked: Day): void {
    close();
    onChange({...movement, day: picked === today ? undefined : picked});
  }

  return (
    <>
      <Chip
        testID="day"
        icon="event"
        chosen={day !== today}
        label={since ? t('owner.entry.since', {day: named}) : named}
        aria-label={t('owner.entry.dayIs', {day: named})}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t(since ? 'owner.entry.sinceWhen' : 'owner.entry.when')}
          onClose={close}>
          <Chips
            label={t('owner.entry.when')}
            options={[today, addDays(today, -1)].map(value => ({
              value,
              label: format.day(value, today),
            }))}
            value={day}
            onChange={pick}
          />
          <DayPicker
            opensAt={day}
            from={day}
            earliest={choosableDays(today).from}
            latest={today}
            onPick={pick}
          />
          <Button look="tinted" title={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
