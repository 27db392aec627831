import { useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { ClearButton } from './ClearButton';
import { TextBox } from './TextBox';

const PAUSE_MS = 200;

interface SearchBoxProps {
  /** Also its spoken label. */
  placeholder: string;
  /** Gets the trimmed text, once the typing pauses. */
  onSearch(text: string): void;
  initialValue?: string;
  autoFocus?: boolean;
}

export function SearchBox({
  placeholder,
  onSearch,
  initialValue = '',
  autoFocus,
}: SearchBoxProps): ReactNode {
  const [text, setText] = useState(initialValue);
  const search = useDebouncedCallback(onSearch, PAUSE_MS);
  const change = (next: string): void => {
    setText(next);
    search(next.trim());
    if (!next) search.flush();
  };
  return (
    <TextBox
      kind="search"
      icon="search"
      label={placeholder}
      placeholder={placeholder}
      autoFocus={autoFocus}
      maxLength={200}
      value={text}
      onChangeText={change}
      onSubmitEditing={() => search.flush()}
      trailing={text ? <ClearButton onPress={() => change('')} /> : null}
    />
  );
}
