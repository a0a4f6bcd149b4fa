import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { DeleteItemButton } from '@/screens/app/items/components/DeleteItemButton';
import { ItemSwitches } from '@/screens/app/items/components/ItemSwitches';
import { Deleted } from '@/screens/shared/components/Deleted';
import { findItem } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { FourWeeksCard } from './components/FourWeeksCard';
import { RunButtons } from './components/RunButtons';
import { TodaysSteps } from './components/TodaysSteps';

export function RoutineScreen({ route, navigation }: ScreenProps<'Routine'>) {
  const { routineId } = route.params;
  const routine = useRead(findItem, routineId);
  if (!routine) return <Deleted />;

  return (
    <Page
      title={routine.name}
      footer={<RunButtons routine={routine} />}
      headerAction={
        <IconButton
          icon={Pencil}
          label="Edit routine"
          onPress={() => navigation.navigate('RoutineBuilder', { kind: 'saved', routineId })}
        />
      }
    >
      <TodaysSteps routine={routine} />
      <FourWeeksCard routineId={routineId} />
      <ItemSwitches item={routine} />
      <DeleteItemButton item={routine} />
    </Page>
  );
}
