import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { FlatList, Image, Pressable, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';

interface PhotoStripProps {
  photos: { uri: string; name: string; caption?: string }[];
  onRemove?: (index: number) => void;
}

export function PhotoStrip({ photos, onRemove }: PhotoStripProps) {
  const navigation = useNavigation();
  if (photos.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={photos}
      windowSize={3}
      className="grow-0"
      contentContainerClassName="gap-2"
      renderItem={({ item: { uri, name, caption }, index }) => (
        <View className="items-center gap-1">
          <Pressable
            role="button"
            aria-label={`View ${name}`}
            className="active:opacity-60"
            onPress={() => navigation.navigate('Photo', { uri })}
          >
            <Image
              source={{ uri }}
              resizeMethod="resize"
              className="size-28 rounded-2xl bg-default"
            />
          </Pressable>
          {caption !== undefined && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
          {onRemove && (
            <View className="absolute top-1 right-1">
              <IconButton icon={X} label={`Remove ${name}`} onPress={() => onRemove(index)} />
            </View>
          )}
        </View>
      )}
    />
  );
}
