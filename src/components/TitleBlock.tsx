import { View } from 'react-native';
import { Text } from './Text';

interface TitleBlockProps {
  title: string;
  detail?: string;
  variant: 'heading' | 'subtitle';
  className?: string;
}

/** The title of a card or a sheet, with a quiet line under it. */
export function TitleBlock({ title, detail, variant, className }: TitleBlockProps) {
  return (
    <View className={className}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
