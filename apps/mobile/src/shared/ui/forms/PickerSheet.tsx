import { searchKey } from '@toeboard/shared';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../basics/Avatar';
import { Button } from '../basics/Button';
import { Stack } from '../layout/Stack';
import type { QueryLike } from '../lists/query';
import { QueryList } from '../lists/QueryList';
import { Sheet, type SheetControl } from '../overlays/Sheet';
import { CheckRow } from './CheckRow';
import type { Option } from './option';
import { SearchBox } from './SearchBox';

export interface PickerSource {
  options: readonly Option[];
  /** The query behind the options, for its loading and error states and its next page. */
  query?: QueryLike;
  /** Given, the caller searches, on the server. Left out, the options are filtered here. */
  onSearch?(text: string): void;
  /** Draws initials beside each option. */
  avatars?: 'people' | 'companies';
  /** What to do when there is nothing to choose from. */
  emptyMessage?: string;
}

interface PickerSheetProps extends SheetControl, PickerSource {
  title: string;
  selected: readonly string[];
  /** Stays open, so that several can be ticked. */
  multiple?: boolean;
  onPick(option: Option): void;
  onClear?(): void;
}

const LOADED: QueryLike = { data: true, error: null, isFetching: false, refetch: () => {} };

export function PickerSheet({
  options,
  query = LOADED,
  onSearch,
  avatars,
  emptyMessage,
  selected,
  multiple,
  onPick,
  onClear,
  ...sheet
}: PickerSheetProps): ReactNode {
  const [text, setText] = useState('');
  const search = (next: string): void => {
    setText(next);
    onSearch?.(next);
  };
  const isMatch = ({ label, detail = '' }: Option): boolean =>
    searchKey(`${label} ${detail}`).includes(searchKey(text));
  const canClear = onClear !== undefined && selected.length > 0;

  return (
    <Sheet
      {...sheet}
      tall
      onHidden={() => {
        search('');
        sheet.onHidden?.();
      }}
      footer={
        (multiple || canClear) && (
          <>
            {multiple && <Button label="Done" onPress={sheet.onClose} />}
            {canClear && (
              <Button
                variant="secondary"
                label="Clear choice"
                onPress={() => {
                  onClear();
                  sheet.onClose();
                }}
              />
            )}
          </>
        )
      }
    >
      <Stack fill>
        <Stack gutter>
          <SearchBox placeholder="Search" onSearch={search} />
        </Stack>
        <QueryList
          query={query}
          items={onSearch || !text ? options : options.filter(isMatch)}
          keyExtractor={(option) => option.value}
          getSectionTitle={(option) => option.section ?? ''}
          empty={
            text
              ? { icon: 'search', title: 'No matches', message: 'Try fewer letters.' }
              : { icon: 'inbox', title: 'Nothing to choose from', message: emptyMessage }
          }
          renderItem={(option) => (
            <CheckRow
              role={multiple ? 'checkbox' : 'radio'}
              title={option.label}
              subtitle={option.detail}
              singleLine={avatars === 'people'}
              leading={
                (avatars || option.icon) && (
                  <Avatar name={option.label} icon={option.icon} round={avatars === 'people'} />
                )
              }
              checked={selected.includes(option.value)}
              onPress={() => {
                onPick(option);
                if (!multiple) sheet.onClose();
              }}
            />
          )}
        />
      </Stack>
    </Sheet>
  );
}
