import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from './Field';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(query: string): void;
  autoFocus?: boolean;
  onSubmit?(): void;
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
  onSubmit,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      label={label}
      hideLabel
      icon="search"
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      autoFocus={autoFocus}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      end={
        value ? (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : undefined
      }
    />
  );
}
