import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { IconButton } from '@/components/Button';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { EarlierSheet } from '@/screens/app/logs/components/Earlier.sheet';
import type { ItemDraft } from '@/services/items/itemDraft.service';
import { useMomentFormat } from '@/stores/useClock';

export function LastDoneField({ control }: { control: Control<ItemDraft> }) {
  const { value, onChange } = useController({ control, name: 'lastDoneAt' }).field;
  const formatWhen = useMomentFormat();
  const picker = useSheet();
  const clear = (
    <IconButton isPlain icon={X} label="Clear last done" onPress={() => onChange(null)} />
  );

  return (
    <>
      <RowGroup>
        <Row
          icon={Clock}
          title="Last done"
          detail={value === null ? 'Not yet' : formatWhen(value)}
          aside={value !== null && clear}
          onPress={picker.open}
        />
      </RowGroup>
      <SheetModal {...picker}>
        <EarlierSheet title="Last done" onPick={onChange} />
      </SheetModal>
    </>
  );
}
