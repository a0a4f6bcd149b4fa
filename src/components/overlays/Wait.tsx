import { Portal } from 'heroui-native/portal';
import { Spinner } from 'heroui-native/spinner';
import { View } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';

/** Covers the app for a moment, during which a tap such as Save would lose something. */
export function Wait({ title }: { title: string }) {
  return (
    <Portal name="wait">
      <View aria-modal className="absolute inset-0 items-center justify-center bg-black/40">
        <Card className="flex-row items-center">
          <Spinner />
          <Text role="alert" variant="label">
            {title}
          </Text>
        </Card>
      </View>
    </Portal>
  );
}
