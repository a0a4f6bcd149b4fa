import { type CameraType, CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorLine } from '@/components/fields/Field';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { useApp } from '@/stores/useApp';
import { useCameraAccess } from '../hooks/useCameraAccess';

export function CameraSheet({ onTaken }: { onTaken: (uri: string) => void }) {
  const { openAppSettings } = useApp().device;
  const access = useCameraAccess();
  const close = useCloseSheet();
  const attempt = useAttempt();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');

  async function take() {
    const picture = await camera.current?.takePictureAsync();
    if (picture) onTaken(picture.uri);
    close();
  }

  if (access === 'denied') {
    return (
      <Sheet title="Camera">
        <EmptyState
          icon={Camera}
          title="The camera isn’t allowed"
          message="Open Awhile’s page in your phone’s settings and allow Camera. Or pick a photo from the gallery."
          action={{ label: 'Open settings', onPress: openAppSettings }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title="Camera">
      <View className="aspect-3/4 overflow-hidden rounded-3xl bg-default">
        {access === 'granted' && (
          <CameraView
            ref={camera}
            facing={facing}
            style={{ flex: 1 }}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
          />
        )}
      </View>
      {state === 'broken' && (
        <ErrorLine error={{ message: 'The camera didn’t start. Try the gallery instead.' }} />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label="Take photo"
          isDisabled={state !== 'ready'}
          className="flex-1"
          onPress={() => attempt(take, { failure: 'The photo wasn’t taken' })}
        />
        <IconButton
          icon={SwitchCamera}
          label="Switch camera"
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </Sheet>
  );
}
