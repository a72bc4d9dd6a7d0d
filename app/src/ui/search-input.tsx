import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Input, type InputProps } from './input';

/** Filters a list as the user types. The label doubles as the placeholder. */
export function SearchInput(props: InputProps): ReactNode {
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted" size={20} />}
      placeholder={props.label}
      {...props}
    />
  );
}
