import { CheckRow, type RowContent } from '../Row';
import { RowGroup } from '../Section';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheets';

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
          <CheckRow
            key={row.title}
            role="radio"
            value={value === chosen}
            onChange={() => choose(value)}
            {...row}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
