import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Elapsed } from '@/components/Elapsed';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type FaceProps, SmallLine, TileIcon, WhenNext } from './TileParts';

// A face's height depends on the item's settings, never on its logs, so a tap moves nothing.

/** For a tile that shares its row. */
export function TileFace(props: FaceProps) {
  return (
    <View className="items-center px-0.5 py-2.5">
      <TileIcon {...props} />
      <Text variant="strong" className="max-w-full px-1 pt-0.5 text-center">
        {props.tile.item.name}
      </Text>
      <Elapsed text={props.text.elapsed} />
      <SmallLine text={props.text.tally} />
      <Outlook {...props} />
    </View>
  );
}

/** For a tile that has its row to itself. */
export function RowFace(props: FaceProps) {
  return (
    <View className="flex-row items-center gap-2.5 py-1.5 pr-4 pl-2.5">
      <TileIcon {...props} />
      <View className="flex-1 items-start">
        <Text className="font-semibold">{props.tile.item.name}</Text>
        <Outlook {...props} />
      </View>
      <View className="w-29 items-end">
        <Elapsed text={props.text.elapsed} className="text-xl" />
        {props.text.tally !== null && <SmallLine text={props.text.tally} />}
      </View>
    </View>
  );
}

/** For the Now card. One that is better not logged now says so in place of its elapsed time. */
export function SuggestionFace({ tile: { item }, text }: FaceProps) {
  const wait = text.nextFit ?? text.cooldown;
  const isSpent = wait !== null || text.isMet;
  const stateIcon = text.isMet ? Check : Hourglass;
  return (
    <View className="min-h-11 items-center justify-center px-0.5">
      <View className="max-w-full flex-row items-center gap-1">
        <Icon
          icon={isSpent ? stateIcon : item.icon}
          size={15}
          tone={isSpent ? 'muted' : 'accent'}
        />
        <Text variant="strong" tone={isSpent ? 'muted' : 'foreground'} className="shrink">
          {item.name}
        </Text>
      </View>
      <Text
        variant="caption"
        tone={wait === null ? 'muted' : 'warning'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {wait ?? (text.isMet ? `${text.count} done` : text.elapsed)}
      </Text>
    </View>
  );
}

function Outlook(props: FaceProps) {
  const { target } = props.tile;
  return (
    <>
      {target && <SmallLine text={target.today} />}
      {target && <SmallLine text={target.outlook} />}
      <WhenNext {...props} />
    </>
  );
}
