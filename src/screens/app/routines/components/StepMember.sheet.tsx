import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { findItem } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import { changeStep } from '@/services/routines/lineup.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

/** For a step whose member has left its list. */
export function StepMemberSheet(step: SheetParams['StepMember']) {
  const app = useApp();
  const attempt = useAttempt();
  const routine = useRead(findItem, step.routineId);
  const list = useRead(findItem, step.itemId);
  const members = useRead(listMembers, step.itemId);
  if (!routine || !list) return <DeletedSheet />;

  return (
    <ChoiceSheet
      title={`What should ${routine.name} log?`}
      detail={`Its step is no longer in ${list.name}.`}
      choices={members.map(({ id, name, icon }) => ({ value: id, title: name, chip: icon }))}
      onChoose={(memberId) => attempt(() => changeStep(app, step, { memberId }))}
    />
  );
}
