import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { describeCounts } from '@/lib/backups/backupText';
import { joinParts } from '@/lib/text/text';
import { formatClock, formatWeekdayDate } from '@/lib/time/dateText';
import { dayOf } from '@/lib/time/day';
import { listStoredBackups, type StoredBackup } from '@/services/backups/storedBackups.service';
import { useApp, useStatus } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';

const KINDS = {
  daily: { icon: CalendarDays, title: 'Daily' },
  manual: { icon: Archive, title: 'Made by you' },
  safety: { icon: Undo, title: 'Before a restore or import' },
};

export function BackupList({ onPick }: { onPick: (backup: StoredBackup) => void }) {
  const app = useApp();
  const uses24h = useStatus('uses24h');
  const today = useCurrentDay();
  const [backups, setBackups] = useState<StoredBackup[] | null>(null);
  useEffect(() => void listStoredBackups(app).then(setBackups), [app]);

  if (backups?.length === 0)
    return (
      <Hint>
        No backups were found here. One from before a reinstall can be restored from its file.
      </Hint>
    );
  return (
    <RowGroup>
      {backups?.map((backup) => (
        <Row
          key={backup.location + backup.name}
          icon={KINDS[backup.kind].icon}
          title={`${formatWeekdayDate(dayOf(backup.at, 0), today)}, ${formatClock(backup.at, uses24h)}`}
          detail={joinParts(
            [KINDS[backup.kind].title, backup.counts && describeCounts(backup.counts)],
            '\n',
          )}
          onPress={() => onPick(backup)}
        />
      ))}
    </RowGroup>
  );
}
