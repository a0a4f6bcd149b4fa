import { format } from 'date-fns/format';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckRow, Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Page } from '@/layouts/Page.layout';
import { sum } from '@/lib/collections';
import { countOf, joinParts } from '@/lib/text/text';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import {
  type ImportPlan,
  type PlannedItem,
  takesSlot,
} from '@/services/imports/importPlan.service';
import { countFreeSlots } from '@/services/pro/plan.service';
import { useRead } from '@/stores/useRead';
import type { ImportProblem } from '@/types/import.types';

interface ImportPreviewProps {
  plan: ImportPlan;
  onConfirm: (items: PlannedItem[]) => void;
}

/** On the free plan, the busiest new items start with the free slots. */
export function ImportPreview({ plan, onConfirm }: ImportPreviewProps) {
  const openSheet = useOpenSheet();
  const freeSlots = useRead(countFreeSlots);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const items = [...plan.items].sort((a, b) => b.logs.length - a.logs.length);
  const withoutSlot = items.filter(takesSlot).slice(freeSlots);
  const chosen = items.filter((item) => ticks[item.key] ?? !withoutSlot.includes(item));
  const count = sum(chosen.map(({ logs }) => logs.length));

  const drawItem = (item: PlannedItem) => (
    <CheckRow
      key={item.key}
      title={item.name}
      detail={joinParts([
        countOf(item.logs.length, 'log'),
        item.existing ? `joins your ${item.existing.name}` : 'new',
      ])}
      value={chosen.includes(item)}
      onChange={(isTicked) => setTicks({ ...ticks, [item.key]: isTicked })}
    />
  );

  return (
    <Page
      title="Import"
      scrolls={false}
      footer={
        <Button
          label={`Import ${countOf(count, 'log')}`}
          isDisabled={count === 0}
          onPress={() => onConfirm(chosen)}
        />
      }
    >
      <RowList
        header={
          <>
            <Contents plan={plan} />
            {withoutSlot.length > 0 && (
              <Banner
                title={`${countOf(freeSlots, 'slot is', 'slots are')} free`}
                message="Tick the new items that take them."
                action={{
                  label: 'Get Pro',
                  onPress: () => openSheet('Paywall', { feature: 'slots' }),
                }}
              />
            )}
          </>
        }
        groups={[
          { caption: 'Items', rows: items.map(drawItem) },
          { caption: 'Can’t be read', rows: plan.problems.map(drawProblem) },
        ]}
      />
    </Page>
  );
}

function Contents({ plan: { items, alreadyHere, problems } }: { plan: ImportPlan }) {
  const times = items.flatMap(({ logs }) => logs.map(({ at }) => at));
  const dateOfThe = (pick: typeof Math.min) =>
    format(
      times.reduce((a, b) => pick(a, b)),
      'PP',
    );
  const lines = [
    times.length > 0 && `From ${dateOfThe(Math.min)} to ${dateOfThe(Math.max)}.`,
    alreadyHere > 0 && `${countOf(alreadyHere, 'log is', 'logs are')} in Awhile already.`,
    problems.length > 0 && `${countOf(problems.length, 'row')} can’t be read: see below.`,
  ];
  const title =
    times.length > 0
      ? `${countOf(times.length, 'log')} of ${countOf(items.length, 'item')}`
      : 'Nothing new to import';
  return <Card title={title} detail={joinParts(lines, '\n')} />;
}

export function drawProblem({ file, row, cause }: ImportProblem, index: number) {
  return (
    <Row key={index} title={joinParts([file, `Row ${row}`])} detail={cause} detailTone="warning" />
  );
}
