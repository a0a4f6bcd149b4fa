import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/overlays/confirm';
import { useAttempt } from '../hooks/useAttempt';

interface DeleteButtonProps {
  label: string;
  /** What the question calls the thing. */
  name: string;
  consequence: string;
  onDelete: () => void;
}

export function DeleteButton({ label, name, consequence, onDelete }: DeleteButtonProps) {
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function askThenDelete() {
    const question = { title: `Delete ${name}?`, message: consequence, confirmLabel: 'Delete' };
    if (await confirm(question)) await attempt(onDelete);
  }

  return <Button variant="danger-soft" icon={Trash} label={label} onPress={askThenDelete} />;
}
