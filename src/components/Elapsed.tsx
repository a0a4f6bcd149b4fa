import { cn } from 'heroui-native/utils';
import { Text } from './Text';

/** "2h 15m ago" on one line, with the time large and "ago" small. */
export function Elapsed({ text, className }: { text: string; className?: string }) {
  const time = text.replace(/ ago$/, '');
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      className={cn('max-w-full font-bold text-lg tracking-tight', className)}
    >
      {time}
      {time !== text && (
        <Text variant="caption" tone="muted" className="tracking-normal">
          {' '}
          ago
        </Text>
      )}
    </Text>
  );
}
