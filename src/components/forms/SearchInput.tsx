import { MAX_NAME_LENGTH } from '@tezgah/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { IconButton } from '../common';
import { Input, type InputProps } from './Input';

interface SearchInputProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** `trailing` gives way to a clear button once there is text. */
export function SearchInput({ trailing, ...props }: SearchInputProps): ReactNode {
  const clearButton = (
    <IconButton
      icon={X}
      variant="plain"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      trailing={props.value === '' ? trailing : clearButton}
      {...props}
    />
  );
}
