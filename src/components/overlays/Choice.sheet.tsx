import { RadioRow, type RowContent } from '../Row';
import { RowGroup } from '../Section';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';

interface ChoiceSheetProps<Value> {
  title: string;
  detail?: string;
  choices: (RowContent & { value: Value })[];
  chosen?: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  choices,
  chosen,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>) {
  const close = useCloseSheet();

  function choose(value: Value) {
    close();
    onChoose(value);
  }

  return (
    <Sheet {...sheet}>
      <RowGroup>
        {choices.map(({ value, ...row }) => (
          <RadioRow
            key={row.title}

            value={value === chosen}
            onChange={() => choose(value)}
            {...row}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
