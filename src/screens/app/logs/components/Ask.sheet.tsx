import { useForm } from 'react-hook-form';
import { Button, ButtonRow } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { amountLabel, formatAmount } from '@/lib/logs/amountText';
import { parseDecimal } from '@/lib/text/numbers';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { listRecentAmounts } from '@/services/logs/amount.service';
import { findItemOf } from '@/services/logs/logDraft.service';
import { changeLog } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { LogDetails } from '@/types/log.types';

const SCALE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** Asks for the amount or the score of a log that is already saved. */
export function AskSheet({ logId }: SheetParams['Ask']) {
  const app = useApp();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const item = useRead(findItemOf, { kind: 'saved', logId } as const);
  const form = useForm({ defaultValues: { amount: '' } });
  const { isDirty } = form.formState;

  function answer(details: LogDetails) {
    changeLog(app, logId, details);
    close();
  }
  const choice = (label: string, details: LogDetails) => ({
    label,
    onPress: () => attempt(() => answer(details)),
  });
  const save = useSubmit(form, ({ amount }) => answer({ amount: parseDecimal(amount, 'amount') }));

  if (!item) return <DeletedSheet />;
  const isScale = item.asks === 'scale';
  return (
    <Sheet
      title={isScale ? 'From 1 to 10?' : 'How much?'}
      detail={`${item.name} is logged`}
      hasChanges={isDirty}
    >
      {isScale ? (
        SCALE_ROWS.map((row) => (
          <ActionChips
            key={row[0]}
            actions={row.map((scale) => choice(String(scale), { scale }))}
          />
        ))
      ) : (
        <>
          <ActionChips
            actions={listRecentAmounts(app, item).map((amount) =>
              choice(formatAmount(amount, item.unit), { amount }),
            )}
          />
          <TextField
            control={form.control}
            name="amount"
            label={amountLabel(item.unit)}
            inputMode="decimal"
            onSubmitEditing={save}
          />
        </>
      )}
      <ButtonRow>
        <Button variant="secondary" label="Skip" onPress={close} />
        {!isScale && <Button label="Save" onPress={save} />}
      </ButtonRow>
    </Sheet>
  );
}
