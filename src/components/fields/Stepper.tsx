import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { stepDecimal } from '@/lib/text/numbers';
import { Repeatable } from '../BounceGuard';
import { IconButton } from '../Button';
import { Input } from './Input';

interface StepperProps {
  /** What is being counted. */
  name: string;
  value: string;
  onChange: (value: string) => void;
}

/** An amount that can be stepped by one, or typed. */
export function Stepper({ name, value, onChange }: StepperProps) {
  const step = (by: number) => onChange(stepDecimal(value, by));
  return (
    <Repeatable className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={`Less ${name}`}
        isDisabled={value === ''}
        onPress={() => step(-1)}
      />
      <Input
        selectTextOnFocus
        label={`Amount of ${name}`}
        placeholder="0"
        inputMode="decimal"
        className="w-15 bg-transparent px-0 text-center font-bold"
        value={value}
        onChangeText={onChange}
      />
      <IconButton icon={Plus} label={`More ${name}`} onPress={() => step(1)} />
    </Repeatable>
  );
}
