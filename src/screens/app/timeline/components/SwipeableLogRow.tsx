import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type Dispatch, type SetStateAction, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '@/components/Button';
import { LogRow } from '@/screens/shared/components/LogRow';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import type { LogEntry } from '@/types/log.types';

interface SwipeableLogRowProps {
  entry: LogEntry;
  isSelected: boolean;
  onPress: () => void;
  /** The log whose row is swiped open. */
  swipedId: string | null;
  setSwipedId: Dispatch<SetStateAction<string | null>>;
}

export function SwipeableLogRow({
  entry,
  isSelected,
  onPress,
  swipedId,
  setSwipedId,
}: SwipeableLogRowProps) {
  const { edit, remove } = useLogActions();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = swipedId === entry.id;

  // Another row has opened, or the list has reused this one for another log.
  useEffect(() => {
    if (swipedId !== null && !isSwiped) swipeable.current?.close();
  }, [swipedId, isSwiped]);

  function run(action: (logId: string) => void) {
    swipeable.current?.close();
    action(entry.id);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(entry.id)}
      onSwipeableClose={() => setSwipedId((id) => (id === entry.id ? null : id))}
      renderRightActions={() => (
        <View className="w-32 flex-row items-center justify-evenly">
          {isSwiped && (
            <>
              <IconButton icon={Pencil} label="Edit" onPress={() => run(edit)} />
              <IconButton icon={Trash} label="Delete" onPress={() => run(remove)} />
            </>
          )}
        </View>
      )}
    >
      <LogRow entry={entry} isSelected={isSelected} onPress={() => !isSwiped && onPress()} />
    </Swipeable>
  );
}
