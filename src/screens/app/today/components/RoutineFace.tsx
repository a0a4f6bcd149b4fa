import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { RowFace } from './TileFace';
import type { FaceProps } from './TileParts';

/** A wide card with the routine's steps, and which of them are done. */
export function RoutineFace(props: FaceProps) {
  return (
    <View>
      <RowFace {...props} />
      <View className="flex-row flex-wrap gap-1.5 px-3.5 pb-3">
        {props.tile.steps?.map(({ name, icon, isDone }, index) => (
          <Badge
            key={index}
            isCompact
            label={name}
            icon={isDone ? Check : icon}
            tone={isDone ? 'accent' : 'muted'}
          />
        ))}
      </View>
    </View>
  );
}
