import { format } from 'date-fns/format';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { SheetModal } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { momentReader } from '@/lib/imports/dates';
import { faultOfRoles } from '@/lib/imports/formats/sheet';
import { joinParts, tidy } from '@/lib/text/text';
import type { ColumnRole, ImportAnswers, ImportQuestion } from '@/types/import.types';

const ROLES: Record<ColumnRole, string> = {
  date: 'The date',
  time: 'The time',
  name: 'What was logged',
  amount: 'The amount',
  unit: 'The unit',
  note: 'A note',
  item: 'An item of its own',
  skip: 'Leave it out',
};

interface Asking<Question> {
  question: Question;
  onAnswer: (answer: ImportAnswers) => void;
}

export function ImportQuestionCard({ question, onAnswer }: Asking<ImportQuestion>) {
  if (question.about === 'columns')
    return <ColumnsQuestion question={question} onAnswer={onAnswer} />;

  const { example } = question;
  const choices = question.about === 'dateOrder' ? dateReadings(example) : numberReadings(example);
  return (
    <Card
      title={`What is ${example}?`}
      detail="The file can be read either way. Your answer holds for all of it."
    >
      {choices.map(([label, answer]) => (
        <Button key={label} variant="secondary" label={label} onPress={() => onAnswer(answer)} />
      ))}
    </Card>
  );
}

function dateReadings(example: string): [string, ImportAnswers][] {
  return [true, false].map((isDayFirst) => [
    format(momentReader([], { isDayFirst })(example).at, 'PP'),
    { isDayFirst },
  ]);
}

function numberReadings(example: string): [string, ImportAnswers][] {
  const [whole, rest] = example.split(/[.,]/);
  const [mark, otherMark] = example.includes(',') ? [',', '.'] : ['.', ','];
  return [
    [`Between ${whole} and ${Number(whole) + 1}`, { decimalMark: mark }],
    [`${whole}${rest}`, { decimalMark: otherMark }],
  ];
}

function ColumnsQuestion({
  question: { columns },
  onAnswer,
}: Asking<Extract<ImportQuestion, { about: 'columns' }>>) {
  const [roles, setRoles] = useState(columns.map(({ role }) => role));
  const [open, setOpen] = useState<number | null>(null);
  const fault = faultOfRoles(roles);

  return (
    <>
      <RowGroup caption="Which column is which?">
        {columns.map(({ header, example }, index) => (
          <Row
            key={index}
            title={joinParts([header, tidy(example).slice(0, 30)], ': ')}
            detail={ROLES[roles[index] ?? 'skip']}
            detailTone="accent"
            onPress={() => setOpen(index)}
          />
        ))}
      </RowGroup>
      {fault !== null && <Hint>{fault}</Hint>}
      <Button label="Continue" isDisabled={fault !== null} onPress={() => onAnswer({ roles })} />
      {open !== null && (
        <SheetModal close={() => setOpen(null)}>
          <ChoiceSheet
            title={columns[open]?.header ?? ''}
            choices={(Object.keys(ROLES) as ColumnRole[]).map((value) => ({
              value,
              title: ROLES[value],
            }))}
            chosen={roles[open]}
            onChoose={(chosen) =>
              setRoles(roles.map((role, index) => (index === open ? chosen : role)))
            }
          />
        </SheetModal>
      )}
    </>
  );
}
