import { foldText } from '@baton/domain';
import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode, useState } from 'react';

import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';

import { Group, GroupCell } from './Group';
import { List } from './List';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const SEARCH_FROM = 9;

export interface Choice<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: Icon;
  leading?: ReactNode;
}

interface Props<Value> extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  options: readonly Choice<Value>[];
  /** The ticked option. Without it the options are plain actions. */
  value?: Value | null;
  /** The sheet closes itself first. */
  onSelect: (value: Value) => void;
  /** Shows a search field when the list is long. */
  searchable?: boolean;
}

export function ChoiceSheet<Value>({
  options,
  value,
  onSelect,
  searchable,
  ...sheet
}: Props<Value>): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const rowFor = ({ value: option, ...row }: Choice<Value>): ReactNode => (
    <ListRow
      key={String(option)}
      {...row}
      selected={value === undefined ? undefined : option === value}
      onPress={() => {
        haptics.select();
        sheet.onClose();
        onSelect(option);
      }}
    />
  );

  if (!searchable || options.length < SEARCH_FROM) {
    return (
      <Sheet {...sheet}>
        <Group>{options.map(rowFor)}</Group>
      </Sheet>
    );
  }
  const wanted = foldText(query.trim());
  const matches = options.filter((option) => foldText(option.label).includes(wanted));
  return (
    <Sheet {...sheet} scroll={false}>
      <TextField
        label={t('common.search')}
        hideLabel
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <List
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={matches.length}>
            {rowFor(item)}
          </GroupCell>
        )}
        ListEmptyComponent={
          <Text color="textMuted" centered>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}
