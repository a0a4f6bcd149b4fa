import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { NameField } from '@/components/fields/NameField';
import { Section } from '@/components/Section';
import { ROUTINE_STARTERS, type RoutineStarter } from '@/lib/items/catalog';
import { GroupField } from '@/screens/app/groups/components/GroupField';
import type { DraftForm } from '@/screens/shared/hooks/useDraft';
import { type RoutineDraft, starterSteps } from '@/services/routines/routineDraft.service';
import { useApp } from '@/stores/useApp';

export function BuilderHead({ form }: { form: DraftForm<RoutineDraft> }) {
  const app = useApp();
  const { routineId, name, steps } = form.values;

  function fillFrom(starter: RoutineStarter) {
    form.set('name', name || starter.name);
    form.set('icon', starter.icon);
    form.set('steps', starterSteps(app, starter));
  }

  return (
    <>
      {routineId === null && steps.length === 0 && (
        <Section caption="Start from">
          <ChipRow>
            {ROUTINE_STARTERS.map((starter) => (
              <Chip
                key={starter.name}
                icon={starter.icon}
                label={starter.name}
                onPress={() => fillFrom(starter)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <Card>
        <NameField name={form.bind('name')} icon={form.bind('icon')} />
        <GroupField {...form.bind('groupId')} />
      </Card>
    </>
  );
}
