import type {Currency, Day, EntryNews} from '@credit-book/core';
import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View, type ViewToken} from 'react-native';
import {useFormat} from '@/context/Localisation';
import type {PagedEntries} from '@/hooks/data/useLedger';
import {useToday} from '@/hooks/useNow';
import {newestFirst} from '@/services/queries/entryPages';
import {space} from '@/theme/metrics';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Notice, StaleNotice} from '../Notice';
import {Placard, Unloaded, Waiting} from '../States';
import {Txt} from '../Txt';
import type {EntryLine, PostedLine, UnsentLine} from './entryLine';
import {EntryRow} from './EntryRow';
import {LONG_LIST} from './longList';
import {usePull} from './usePull';

export interface EntryListProps {
  entries: PagedEntries<PostedLine>;
  currency: Currency;
  /** The store's. */
  timeZone: string;
  emptyText: string;
  /** Scrolls with the list, which pads it and spaces its children. */
  header?: ReactNode;
  unsent?: readonly UnsentLine[];
  /** What else a pull should refresh. */
  onRefresh?(): Promise<unknown>;
  /** The entries that the reader has not seen as they now are. */
  marked?: ReadonlyMap<string, EntryNews>;
}

type ListRow = EntryLine | Day;

const keyOf = (row: ListRow): string =>
  typeof row === 'string' ? row : row.id;

/** Each day, then its entries. One that the server already lists is not shown again as unsent. */
function byDay(
  posted: readonly PostedLine[] = [],
  unsent: readonly UnsentLine[] = [],
): ListRow[] {
  const lines = [
    ...new Map(
      [...[...unsent].reverse(), ...posted].map(line => [line.id, line]),
    ).values(),
  ].sort(newestFirst);
  const days = new Set<Day>();
  return lines.flatMap((line): ListRow[] => {
    if (days.has(line.day)) return [line];
    days.add(line.day);
    return [line.day, line];
  });
}

const DayHeading = memo(function Heading({
  day,
  today,
}: Record<'day' | 'today', Day>): ReactNode {
  return (
    <Txt kind="label" tone="neutral" role="heading" style={styles.day}>
      {useFormat().day(day, today)}
    </Txt>
  );
});

export function EntryList({
  entries,
  currency,
  timeZone,
  emptyText,
  header,
  unsent,
  onRefresh,
  marked,
}: EntryListProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday(timeZone);
  const navigation = useNavigation();
  const {query, items, more, loadMore, lookAt, behind, fetchedAtOf} = entries;
  const rows = useMemo(() => byDay(items, unsent), [items, unsent]);
  const pull = usePull(() =>
    Promise.allSettled([query.refetch(), onRefresh?.()]),
  );

  const open = useCallback(
    (line: EntryLine) =>
      'unsent' in line
        ? navigation.navigate('Outbox')
        : navigation.navigate('EntryDetail', {
            entry: line,
            fetchedAt: fetchedAtOf(line.id),
            currency,
            timeZone,
          }),
    [navigation, fetchedAtOf, currency, timeZone],
  );
  const noteInView = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<ListRow>[]}) =>
      lookAt(viewableItems.map(token => token.key)),
    [lookAt],
  );

  function foot(): ReactNode {
    if (!items) return <Unloaded query={query} />;
    if (more === 'available') return <Waiting />;
    if (more === 'failed')
      return (
        <View style={styles.padded}>
          <Notice
            tone="warning"
            icon="cloud-off"
            text={t('owner.ledger.older')}>
            <Button look="plain" title={t('common.retry')} onPress={loadMore} />
          </Notice>
        </View>
      );
    return (
      rows.length === 0 && <Placard icon="receipt-long" text={emptyText} />
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        {...LONG_LIST}
        refreshControl={pull}
        testID="entries"
        data={rows}
        extraData={marked}
        keyExtractor={keyOf}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <DayHeading day={item} today={today} />
          ) : (
            <EntryRow
              line={item}
              news={marked?.get(item.id)}
              currency={currency}
              timeZone={timeZone}
              onOpen={open}
            />
          )
        }
        ListHeaderComponent={
          <View style={styles.padded}>
            {header}
            <StaleNotice query={query} of="entries" />
          </View>
        }
        ListFooterComponent={<>{foot()}</>}
        onEndReached={() => more === 'available' && loadMore()}
        onEndReachedThreshold={1}
        onViewableItemsChanged={noteInView}
      />
      {/* Over the list, since taking room from it could move that page out of view. */}
      {behind && (
        <View style={styles.floating}>
          <StaleNotice
            query={behind}
            of="entries"
            end={
              <IconButton
                icon="refresh"
                label={t('common.retry')}
                onPress={behind.refetch}
              />
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  floating: {
    position: 'absolute',
    top: space.sm,
    start: space.md,
    end: space.md,
  },
  padded: {gap: space.sm, padding: space.md, paddingBottom: space.sm},
  day: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
