import Blend from 'lucide-react-native/icons/blend';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Button, ButtonRow } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet, useSheets } from '@/components/overlays/sheets';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { listMembers } from '@/services/lists/list.service';
import { logItem } from '@/services/logs/logging.service';
import { useApp } from '@/stores/useApp';
import { useAgo } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item, MemberActivity } from '@/types/item.types';
import { MixSheet } from './Mix.sheet';

export function PickSheet({ list }: { list: Item }) {
  const app = useApp();
  const sheets = useSheets();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const announce = useAnnounceLogs();
  const openItem = useOpenItem();
  const members = useRead(listMembers, list.id);

  function pick(member: MemberActivity) {
    const log = logItem(app, list.id, { memberId: member.id });
    close();
    announce([log], { title: `Logged ${list.name}: ${member.name}` });
  }

  function switchToMix() {
    close();
    sheets.open(<MixSheet list={list} />);
  }

  return (
    <Sheet title={list.name} detail="Pick one to log it">
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => attempt(() => pick(member))} />
        ))}
      </RowGroup>
      <ButtonRow>
        <Button variant="secondary" icon={Blend} label="Mix" onPress={switchToMix} />
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit list"
          onPress={() => openItem(list)}
        />
      </ButtonRow>
    </Sheet>
  );
}

function MemberRow({ member, onPress }: { member: MemberActivity; onPress: () => void }) {
  return (
    <Row
      chip={member.icon}
      title={member.name}
      detail={useAgo(member.lastAt)}
      trailing={<Icon icon={Plus} tone="accent" />}
      onPress={onPress}
    />
  );
}
