import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/theme/tokens';

import { Icon } from './Icon';
import { SearchIcon, XIcon } from './icons';
import { PressableScale } from './PressableScale';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <PressableScale
      role="button"
      aria-label={t('common.clearSearch')}
      hitSlop={SPACING.md}
      onPress={() => props.onChangeText('')}
    >
      <Icon icon={XIcon} color="textSecondary" />
    </PressableScale>
  );
  return (
    <TextField
      icon={SearchIcon}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
