import Blend from 'lucide-react-native/icons/blend';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { stepNames } from '@/lib/routines/routineText';
import { DeleteItemButton } from '@/screens/app/items/components/DeleteItemButton';
import { ItemSwitches } from '@/screens/app/items/components/ItemSwitches';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { Deleted } from '@/screens/shared/components/Deleted';
import { ItemTint } from '@/screens/shared/components/ItemTint';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { findItem } from '@/services/items/item.service';
import { getSharing } from '@/services/routines/sharing.service';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { FourWeeksCard } from './components/FourWeeksCard';
import { RunButtons } from './components/RunButtons';
import { TodaysSteps } from './components/TodaysSteps';

export function RoutineScreen({ route, navigation }: ScreenProps<'Routine'>) {
  const { routineId } = route.params;
  const routine = useRead(findItem, routineId);
  const openSheet = useOpenSheet();
  const { shared } = useRead(getSharing, routineId);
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
      <ItemTint item={routine}>
        <TodaysSteps routine={routine} />
        <FourWeeksCard routineId={routineId} />
      </ItemTint>
      <RemindersSection itemId={routineId} groupId={null} />
      {shared.length > 0 && (
        <RowGroup>
          <Row
            icon={Blend}
            title="Shared steps"
            detail={stepNames(shared.map(({ step }) => step))}
            onPress={() => openSheet('Sharing', { routineId })}
          />
        </RowGroup>
      )}
      <ItemSwitches item={routine} />
      <DeleteItemButton item={routine} />
    </Page>
  );
}
