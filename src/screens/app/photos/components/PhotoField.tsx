import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';
import { Field, type FieldOf } from '@/components/fields/Field';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Wait } from '@/components/overlays/Wait';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { draftPhoto } from '@/services/photos/photo.service';
import { useApp } from '@/stores/useApp';
import type { PhotoDraft } from '@/types/photo.types';
import { CameraSheet } from './Camera.sheet';
import { PhotoStrip } from './PhotoStrip';

const MAX_PHOTOS = 10;

export function PhotoField<Draft extends FieldValues>(props: FieldOf<Draft, PhotoDraft[]>) {
  const { value, onChange } = useController(props).field;
  const photos: PhotoDraft[] = value;
  const app = useApp();
  const camera = useSheet();
  const attempt = useAttempt();
  const [isAdding, setIsAdding] = useState(false);
  const room = MAX_PHOTOS - photos.length;

  async function add(uris: string[]) {
    const added: PhotoDraft[] = [];
    setIsAdding(true);
    for (const uri of uris) {
      const takeIn = async () => added.push(await draftPhoto(app, uri));
      await attempt(takeIn, { failure: 'That picture couldn’t be read' });
    }
    onChange([...photos, ...added]);
    setIsAdding(false);
  }

  const openGallery = () =>
    attempt(async () => add(await app.device.pictures.pickFromGallery(room)), {
      failure: 'The gallery gave no picture',
    });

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
          <Chip icon={Camera} label="Camera" onPress={camera.open} />
          <Chip icon={Images} label="Gallery" onPress={openGallery} />
        </ChipRow>
      )}
      {isAdding && <Wait title="Adding photos…" />}
      <SheetModal {...camera}>
        <CameraSheet onTaken={(uri) => add([uri])} />
      </SheetModal>
    </Field>
  );
}
