import type { Attachment, FileId } from '@friends/core/sync/files';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Field } from '../../ui/Field';
import { AttachmentTray } from '../media/AttachmentTray';
import type { PickedAttachments } from '../media/useAttachments';

interface PhotosFieldProps {
  /** Those that the stop has already. */
  kept: readonly Attachment[];
  added: PickedAttachments;
  onRemove: (kept: FileId) => void;
}

export function PhotosField({ kept, added, onRemove }: PhotosFieldProps): ReactNode {
  const picked = [
    ...kept.map((attachment) => ({
      attachment,
      file: { uri: attachment.id, name: attachment.name, mimeType: '' },
    })),
    ...added.picked,
  ];
  return (
    <Field label="Photos">
      {picked.length > 0 && (
        <Card>
          <AttachmentTray
            {...added}
            picked={picked}
            remove={(entry) => {
              const photo = kept.find(({ id }) => id === entry.attachment?.id);
              if (photo) onRemove(photo.id);
              else added.remove(entry);
            }}
          />
        </Card>
      )}
      <ChipRow>
        <Chip label="Add photos" icon={ImagePlus} onPress={() => added.pick('library')} />
        <Chip label="Take a photo" icon={Camera} onPress={() => added.pick('camera')} />
      </ChipRow>
    </Field>
  );
}
