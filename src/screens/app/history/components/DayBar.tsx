import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Text } from '@/components/Text';
import { formatDay } from '@/lib/time/dateText';
import { dayStart } from '@/lib/time/day';
import { useRunRoutine } from '@/screens/app/routines/hooks/useRunRoutine';
import { ItemPickerSheet } from '@/screens/shared/components/ItemPicker.sheet';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';
import type { Day } from '@/types/time.types';

export function DayBar({ day, today }: { day: Day; today: Day }) {
  const app = useApp();
  const navigation = useNavigation();
  const picker = useSheet();
  const routines = useRunRoutine();
  const attempt = useAttempt();

  const addRun = (routine: Item) =>
    day === today ? routines.run(routine) : routines.runOnPastDay(routine, day);

  function addLog(item: Item) {
    if (item.kind === 'routine') return void attempt(() => addRun(item));
    const noon = dayStart(day, 12);
    navigation.navigate('LogEditor', {
      kind: 'new',
      itemId: item.id,
      at: day === today ? app.now() : noon,
    });
  }

  return (
    <View className="flex-row items-center gap-2 pl-2">
      <Text role="heading" variant="heading" className="flex-1">
        {formatDay(day, today)}
      </Text>
      {day <= today && <Chip icon={Plus} label="Add a log" onPress={picker.open} />}
      <SheetModal {...picker}>
        <ItemPickerSheet hasRoutines title="Add a log" onPick={addLog} />
      </SheetModal>
    </View>
  );
}
