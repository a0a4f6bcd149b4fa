import { SearchField as HeroSearchField } from 'heroui-native/search-field';
import type { TextInputProps } from 'react-native';
import { useInputHandlers } from './useInputHandlers';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...input }: SearchFieldProps) {
  return (
    <HeroSearchField value={value} onChange={onChange}>
      <HeroSearchField.Group>
        <HeroSearchField.SearchIcon />
        <HeroSearchField.Input
          variant="secondary"
          role="searchbox"
          accessibilityLabel={label}
          placeholder={label}
          autoCorrect={false}
          className="min-w-0 text-[16px]"
          {...useInputHandlers()}
          {...input}
        />
        <HeroSearchField.ClearButton hitSlop={10} />
      </HeroSearchField.Group>
    </HeroSearchField>
  );
}
