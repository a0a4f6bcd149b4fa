import { View } from 'react-native';
import { Divided } from './Divided';
import { IconChip, type IconSource } from './Icon';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

export interface Figure {
  icon: IconSource;
  value: string;
  label: string;
}

/** A summary in divided columns, or in rows where columns would not fit. */
export function Figures({ figures }: { figures: Figure[] }) {
  const isCramped = useIsCramped();
  return (
    <Divided isRow={!isCramped}>
      {figures.map(({ icon, value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={
            isCramped ? 'flex-row items-center gap-3 py-2' : 'flex-auto items-center gap-2'
          }
        >
          <IconChip icon={icon} />
          <View className={isCramped ? 'flex-1' : 'items-center'}>
            <Text className="font-bold">{value}</Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        </View>
      ))}
    </Divided>
  );
}

/** A card's one big figure. */
export function Headline({ label, value }: Omit<Figure, 'icon'>) {
  return (
    <View accessible className="px-1">
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    </View>
  );
}
