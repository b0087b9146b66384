import type {EntryNews} from '@credit-book/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag, TagRow} from '../Tag';
import type {EntryLine} from './entryLine';

export function EntryMarks({
  line,
  news,
}: {
  line: EntryLine;
  news?: EntryNews;
}): ReactNode {
  const {t} = useTranslation();
  const unsent = 'unsent' in line ? line : undefined;
  const posted = 'unsent' in line ? undefined : line;
  if (!news && !unsent && !line.overLimit && !posted?.edited && !posted?.isTest)
    return null;
  return (
    <TagRow>
      {news && (
        <Tag
          tone="accent"
          icon="notifications"
          text={t(`shops.news.mark.${news}`)}
        />
      )}
      {unsent?.unsent === 'waiting' && (
        <Tag tone="warning" icon="schedule" text={t('book.pending')} />
      )}
      {unsent?.unsent === 'parked' && (
        <Tag tone="danger" icon="block" text={t('owner.outbox.refused')} />
      )}
      {line.overLimit && (
        <Tag tone="danger" icon="warning" text={t('book.overLimit')} />
      )}
      {posted?.edited && news !== 'changed' && (
        <Tag icon="edit" text={t('book.edited')} />
      )}
      {posted?.isTest && (
        <Tag tone="accent" icon="science" text={t('book.test')} />
      )}
      {unsent?.hasPhoto && <Tag icon="photo" text={t('book.hasPhoto')} />}
    </TagRow>
  );
}
