import X from 'lucide-react-native/icons/x';
import { Button, IconButton } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeDetails } from '@/lib/logs/logText';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { editRun } from '@/services/routines/routine.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

/** The logs that one tap on a routine made. */
export function RunSheet({ title, logIds }: { title: string; logIds: string[] }) {
  const app = useApp();
  const close = useCloseSheet();
  const { edit } = useLogActions();
  const entries = useRead(listEntries, { ids: logIds }, logIds.length);
  const form = useDraft(() => ({ at: entries[0]?.at ?? app.now(), keptIds: logIds }));
  const { keptIds } = form.values;

  const save = (andThen?: () => void) =>
    form.submit((changes) => {
      editRun(app, logIds, changes);
      close();
      andThen?.();
    });

  return (
    <Sheet title={title} detail="This run">
      <DateTimeField label="When" {...form.bind('at')} />
      <RowGroup>
        {entries
          .filter(({ id }) => keptIds.includes(id))
          .reverse()
          .map((entry) => (
            <Row
              key={entry.id}
              chip={entry.icon}
              title={entry.itemName}
              detail={describeDetails(entry)}
              onPress={() => save(() => edit(entry.id))}
              aside={
                <IconButton
                  isPlain
                  icon={X}
                  label={`Remove ${entry.itemName}`}
                  onPress={() =>
                    form.set(
                      'keptIds',
                      keptIds.filter((id) => id !== entry.id),
                    )
                  }
                />
              }
            />
          ))}
      </RowGroup>
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
