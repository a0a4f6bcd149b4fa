import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import {
  getRoutineDraft,
  newRoutineDraft,
  saveRoutineDraft,
  stepKey,
} from '@/services/routines/routineDraft.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';
import { AddStep } from './components/AddStep';
import { BuilderHead } from './components/BuilderHead';
import { StepCard } from './components/StepCard';
import { useRoutineQuestions } from './hooks/useRoutineQuestions';

export function RoutineBuilderScreen({ route: { params } }: ScreenProps<'RoutineBuilder'>) {
  const app = useApp();
  const goToToday = useGoToToday();
  const { askSharing } = useRoutineQuestions();
  const isNew = params.kind === 'new';
  const [defaultValues] = useState(() =>
    isNew ? newRoutineDraft(params.name) : getRoutineDraft(app, params.routineId),
  );
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const steps = useController({ control, name: 'steps' }).field;

  const save = useSubmit(form, async (draft) => {
    await askSharing(saveRoutineDraft(app, draft));
    leave(isNew ? () => goToToday(draft.name) : undefined);
  });

  return (
    <Page
      title={isNew ? 'New routine' : 'Edit routine'}

      footer={<Button label="Save" onPress={save} />}
    >
      <BuilderHead form={form} />
      <Section caption="Steps">
        <Sortable.Grid
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          rowGap={8}
          data={steps.value}
          keyExtractor={stepKey}
          renderItem={({ item }) => <StepCard step={item} control={control} />}
          onDragEnd={({ data }) => steps.onChange(data)}
        />
        <AddStep control={control} />
      </Section>
    </Page>
  );
}
