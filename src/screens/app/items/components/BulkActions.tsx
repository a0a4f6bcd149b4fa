import { Button, ButtonRow } from '@/components/Button';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { useConfirm } from '@/components/overlays/confirm';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import type { ToastContent } from '@/components/overlays/ToastCard';
import { useToasts } from '@/components/overlays/useToasts';
import { Text } from '@/components/Text';
import { describeStopping } from '@/lib/reminders/reminderText';
import { countOf } from '@/lib/text/text';
import { GroupPickerSheet } from '@/screens/app/groups/components/GroupPicker.sheet';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { changeItems, countItemLogs, moveToGroup } from '@/services/items/item.service';
import { checkMergeable, mergeItems } from '@/services/items/merge.service';
import { countRemindersOf } from '@/services/reminders/stopped.service';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';

export function BulkActions({ items, onDone }: { items: Item[]; onDone: () => void }) {
  const app = useApp();
  const groupPicker = useSheet();
  const targetPicker = useSheet();
  const toasts = useToasts();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const ids = items.map((item) => item.id);
  const count = countOf(items.length, 'item');
  const areHidden = items.every((item) => item.hidden);

  const run = (toast: ToastContent, action: () => void) =>
    attempt(() => {
      action();
      onDone();
      toasts.show(toast);
    });

  function setHidden(hidden: boolean) {
    const mark = hidden ? describeStopping(countRemindersOf(app, ids)) : null;
    return run({ title: `${count} ${hidden ? 'hidden' : 'shown'}`, mark }, () =>
      changeItems(app, ids, { hidden }),
    );
  }

  async function mergeInto(target: Item) {
    const sourceIds = ids.filter((id) => id !== target.id);
    const logs = countOf(countItemLogs(app, ...sourceIds), 'log');
    const isSure = await confirm({
      title: `Merge into ${target.name}?`,
      message: `${logs} will move to ${target.name}, and ${countOf(sourceIds.length, 'other item')} will be deleted, with any reminders. This can’t be undone.`,
      confirmLabel: 'Merge items',
    });
    if (isSure) {
      await run({ title: `Merged into ${target.name}` }, () =>
        mergeItems(app, target.id, sourceIds),
      );
    }
  }

  function chooseTarget() {
    checkMergeable(app, ids);
    targetPicker.open();
  }

  return (
    <>
      <Text
        role="status"
        variant="strong"
        numberOfLines={1}
        className="px-2"
      >{`${items.length} selected: ${items.map(({ name }) => name).join(', ')}`}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={areHidden ? 'Show' : 'Hide'}
          onPress={() => setHidden(!areHidden)}
        />
        <Button variant="secondary" label="Move to group" onPress={groupPicker.open} />
        <Button variant="secondary" label="Merge" onPress={() => attempt(chooseTarget)} />
      </ButtonRow>
      <SheetModal {...groupPicker}>
        <GroupPickerSheet
          onPick={(group) => run({ title: `${count} moved` }, () => moveToGroup(app, ids, group))}
        />
      </SheetModal>
      <SheetModal {...targetPicker}>
        <ChoiceSheet
          title="Which one stays?"
          detail="It keeps its settings and takes the others’ logs."
          choices={items.map((item) => ({ value: item, title: item.name, chip: item.icon }))}
          onChoose={mergeInto}
        />
      </SheetModal>
    </>
  );
}
