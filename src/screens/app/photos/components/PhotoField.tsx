import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { useSheets } from '@/components/overlays/sheets';
import { Wait } from '@/components/overlays/Wait';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import type { Binding } from '@/screens/shared/hooks/useDraft';
import { draftPhoto } from '@/services/photos/photo.service';
import { useApp } from '@/stores/useApp';
import type { PhotoDraft } from '@/types/photo.types';
import { CameraSheet } from './Camera.sheet';
import { PhotoStrip } from './PhotoStrip';

const MAX_PHOTOS = 10;

export function PhotoField({ value: photos, onChange }: Binding<PhotoDraft[]>) {
  const app = useApp();
  const sheets = useSheets();
  const attempt = useAttempt();
  const [isAdding, setIsAdding] = useState(false);
  const room = MAX_PHOTOS - photos.length;

  async function add(uris: string[]) {
    const added: PhotoDraft[] = [];
    setIsAdding(true);
    for (const uri of uris) await attempt(async () => added.push(await draftPhoto(app, uri)));
    onChange([...photos, ...added]);
    setIsAdding(false);
  }

  const openCamera = () => sheets.open(<CameraSheet onTaken={(uri) => add([uri])} />);
  const openGallery = () =>
    attempt(async () => add(await app.device.pictures.pickFromGallery(room)));

  return (
    <Field
      label="Photos"
      hint={room > 0 ? undefined : `${MAX_PHOTOS} photos is the most that fit.`}
    >
      <PhotoStrip
        photos={photos.map(({ uri }, index) => ({ uri, name: `photo ${index + 1}` }))}
        onRemove={(removed) => onChange(photos.filter((_, index) => index !== removed))}
      />
      {room > 0 && (
        <ChipRow>
          <Chip icon={Camera} label="Camera" onPress={openCamera} />
          <Chip icon={Images} label="Gallery" onPress={openGallery} />
        </ChipRow>
      )}
      {isAdding && <Wait title="Adding photos…" />}
    </Field>
  );
}
