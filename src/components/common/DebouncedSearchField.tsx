import { useEffect, useState, type ComponentProps } from 'react';

import { LIMITS } from '../../config/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchField } from './SearchField';

interface DebouncedSearchFieldProps extends Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> {
  /** Receives the trimmed text once typing pauses. It must be stable, like a state setter. */
  onQueryChange: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke renders nothing but the field. */
export function DebouncedSearchField({
  onQueryChange,
  ...fieldProps
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const query = trimmedText === '' ? '' : debouncedText;

  useEffect(() => onQueryChange(query), [onQueryChange, query]);

  return (
    <SearchField
      maxLength={LIMITS.maxSearchQueryLength}
      {...fieldProps}
      value={text}
      onChangeText={setText}
    />
  );
}
