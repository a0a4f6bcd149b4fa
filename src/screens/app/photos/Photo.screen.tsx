import { Image } from 'react-native';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/types/navigation.types';

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  return (
    <Page title="Photo" scrolls={false}>
      <Image
        alt="Your photo"
        source={{ uri: route.params.uri }}
        resizeMode="contain"
        className="flex-1"
      />
    </Page>
  );
}
