import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { NameField } from '@/components/fields/NameField';
import { Section } from '@/components/Section';
import { ROUTINE_STARTERS, type RoutineStarter } from '@/lib/items/catalogPicks';
import { GroupField } from '@/screens/app/groups/components/GroupField';
import { type RoutineDraft, starterSteps } from '@/services/routines/routineDraft.service';
import { useApp } from '@/stores/useApp';

export function BuilderHead({ form }: { form: UseFormReturn<RoutineDraft> }) {
  const app = useApp();
  const { control } = form;
  const [routineId, name, steps] = useWatch({ control, name: ['routineId', 'name', 'steps'] });

  function fillFrom(starter: RoutineStarter) {
    form.setValue('name', name || starter.name, { shouldDirty: true });
    form.setValue('icon', starter.icon, { shouldDirty: true });
    form.setValue('steps', starterSteps(app, starter), { shouldDirty: true });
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
        <NameField control={control} name="name" iconName="icon" />
        <GroupField control={control} name="group" />
      </Card>
    </>
  );
}
