import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToasts } from '@/components/overlays/useToasts';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeEnd } from '@/lib/books/bookText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { endRead, readAgain, resumeRead, undoReadAgain } from '@/services/books/ending.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { Read } from '@/types/book.types';

/** For a read that is over: how it ended, and the ways to go on. */
export function EndedCard({ read }: { read: Read }) {
  const app = useApp();
  const attempt = useAttempt();
  const ended = describeEnd(read, useCurrentDay(), useSetting('dayStartHour'));

  return (
    <Card title={ended}>
      <ButtonRow>
        {read.end?.isMarked && (
          <Button label="Resume" onPress={() => attempt(() => resumeRead(app, read.itemId))} />
        )}
        <Button
          variant="secondary"
          label="Read again"
          onPress={() => attempt(() => readAgain(app, read.itemId))}
        />
      </ButtonRow>
    </Card>
  );
}

/** For a read that is under way: the ways to end it. */
export function EndRows({ read: { itemId, latest }, isReread }: { read: Read; isReread: boolean }) {
  const app = useApp();
  const attempt = useAttempt();
  const toasts = useToasts();
  const openSheet = useOpenSheet();

  function finish() {
    endRead(app, itemId, 'finished');
    return openSheet('Finished', { bookId: itemId });
  }

  function stop() {
    endRead(app, itemId, 'stopped');
    const resume = { label: 'Undo', onPress: () => attempt(() => resumeRead(app, itemId)) };
    return toasts.show({ title: 'Stopped, and off Today', actions: [resume] });
  }

  return (
    <RowGroup>
      <Row
        icon={CircleCheck}
        title="Mark finished"
        trailing={null}
        onPress={() => attempt(finish)}
      />
      <Row icon={Square} title="Stop reading" trailing={null} onPress={() => attempt(stop)} />
      {isReread && !latest && (
        <Row
          icon={X}
          title="Cancel this reread"
          trailing={null}
          onPress={() => attempt(() => undoReadAgain(app, itemId))}
        />
      )}
    </RowGroup>
  );
}
