import Blend from 'lucide-react-native/icons/blend';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Button, ButtonRow } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { type SheetParams, useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { findItem } from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import { useAgo } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { MemberActivity } from '@/types/item.types';

export function PickSheet({ listId }: SheetParams['Pick']) {
  const openSheet = useOpenSheet();
  const close = useCloseSheet();
  const { logMember } = useItemActions();
  const openItem = useOpenItem();
  const members = useRead(listMembers, listId);
  const list = useRead(findItem, listId);
  if (!list) return <DeletedSheet />;

  const pick = (member: MemberActivity) => {
    close();
    void logMember(list, member);
  };

  function switchToMix() {
    close();
    void openSheet('Mix', { listId });
  }

  return (
    <Sheet title={list.name} detail="Pick one to log it">
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => pick(member)} />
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
