import { cn } from 'heroui-native/utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Field, type FieldText } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ hint, ...props }: InputProps & FieldText) {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <Input {...props} />
    </Field>
  );
}

export function SearchField(props: InputProps) {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        returnKeyType="search"
        className={cn('pl-11', props.value !== '' && 'pr-11')}
        {...props}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} size={18} tone="muted" />
      </View>
      {props.value !== '' && (
        <View className="absolute right-0.5">
          <IconButton isPlain icon={X} label="Clear" onPress={() => props.onChange('')} />
        </View>
      )}
    </View>
  );
}
