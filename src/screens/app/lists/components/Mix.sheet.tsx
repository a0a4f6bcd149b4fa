import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { listMembers, logMix, type MixDraft } from '@/services/lists/list.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { MixSteppers } from './MixSteppers';

export function MixSheet({ list }: { list: Item }) {
  const app = useApp();
  const close = useCloseSheet();
  const announce = useAnnounceLogs();
  const members = useRead(listMembers, list.id);
  const form = useDraft<{ mix: MixDraft }>(() => ({ mix: {} }));

  const save = () =>
    form.submit(({ mix }) => {
      const log = logMix(app, list.id, mix);
      close();
      announce([log], { title: `Logged ${list.name} mix` });
    });

  return (
    <Sheet title={`${list.name} mix`} detail="Several members in one log">
      <MixSteppers members={members} {...form.bind('mix')} />
      <Button label="Log mix" onPress={save} />
    </Sheet>
  );
}
