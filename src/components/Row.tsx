import { Checkbox } from 'heroui-native/checkbox';
import { ListGroup } from 'heroui-native/list-group';
import { Radio } from 'heroui-native/radio';
import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { joinParts } from '@/lib/text/text';
import { Icon, IconChip, type IconSource } from './Icon';
import { type Tone, TONES } from './Text';

export interface RowContent {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** A plain icon, for settings and actions. */
  icon?: IconSource;
  /** An icon on a tinted chip, for the user's own things. */
  chip?: IconSource;
  /** Shown at the end of the row, and pressed with it. */
  trailing?: ReactNode;
  /** A control of its own beside the row. */
  aside?: ReactNode;
}

type BaseRowProps = RowContent & Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'>;

function BaseRow({
  title,
  detail,
  detailTone = 'muted',
  icon,
  chip,
  trailing,
  aside,
  ...control
}: BaseRowProps) {
  return (
    <View className="flex-row items-center">
      <ListGroup.Item
        aria-label={joinParts([title, detail], ', ')}
        className={cn('min-h-14 flex-1 py-3', control.onPress && 'active:opacity-60')}
        {...control}
      >
        {icon && <Icon icon={icon} />}
        {chip && <IconChip icon={chip} />}
        <ListGroup.ItemContent>
          <ListGroup.ItemTitle>{title}</ListGroup.ItemTitle>
          {detail ? (
            <ListGroup.ItemDescription className={TONES[detailTone]}>
              {detail}
            </ListGroup.ItemDescription>
          ) : null}
        </ListGroup.ItemContent>
        {trailing}
      </ListGroup.Item>
      {aside && <View className="-ml-3 flex-row items-center pr-2">{aside}</View>}
    </View>
  );
}

/** A pressable row ends in a chevron, unless `trailing` says otherwise. */
export function Row({ onPress, ...content }: RowContent & { onPress?: () => void }) {
  if (!onPress) return <BaseRow {...content} />;
  const { trailing = <ListGroup.ItemSuffix /> } = content;
  return <BaseRow role="button" onPress={() => onPress()} {...content} trailing={trailing} />;
}

const EMPTY_BOX = 'border-2 border-muted';

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch or box at its end only shows the state. */
function ToggleRow({
  value,
  onChange,
  trailing,
  ...content
}: ToggleRowProps & Pick<BaseRowProps, 'role'>) {
  return (
    <BaseRow
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden className="pointer-events-none">
          {trailing}
        </View>
      }
      {...content}
    />
  );
}

export function SwitchRow(props: ToggleRowProps) {
  return <ToggleRow {...props} role="switch" trailing={<Switch isSelected={props.value} />} />;
}

export function CheckRow(props: ToggleRowProps) {
  const box = <Checkbox isSelected={props.value} className={cn(!props.value && EMPTY_BOX)} />;
  return <ToggleRow {...props} role="checkbox" trailing={box} />;
}

export function RadioRow(props: ToggleRowProps) {
  const dot = (
    <Radio isSelected={props.value}>
      <Radio.Indicator className={cn(!props.value && EMPTY_BOX)} />
    </Radio>
  );
  return <ToggleRow {...props} role="radio" trailing={dot} />;
}
