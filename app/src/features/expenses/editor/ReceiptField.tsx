import type { NewAttachment } from '@friends/core/sync/files';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../session/contexts';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/Field';
import { radius, space, themedStyles } from '../../../ui/theme';
import { useMedia } from '../../media/MediaProvider';
import { Picture } from '../../media/Picture';
import { preparePicture } from '../../media/preparePicture';
import { usePick } from '../../media/usePick';

interface ReceiptFieldProps {
  value: NewAttachment | null;
  onChange: (photo: NewAttachment | null) => void;
}

/** Holds a photo on the device. It is uploaded once a command names it. */
export function ReceiptField({ value, onChange }: ReceiptFieldProps): ReactNode {
  const styles = useStyles();
  const { media } = useDevice();
  const { preparer } = useMedia();
  const pick = usePick();
  const [failure, setFailure] = useState<string>();

  async function add(source: 'library' | 'camera'): Promise<void> {
    setFailure(undefined);
    const [file] = await pick(source, { limit: 1, onlyPhotos: true });
    const photo = file && (await preparePicture(preparer, media, file, 'cover'));
    if (typeof photo === 'string') setFailure(photo);
    else if (photo) onChange(photo);
  }

  return (
    <Field label="Receipt" error={failure}>
      <View style={styles.line}>
        {value ? (
          <>
            <View role="img" aria-label="The receipt" style={styles.photo}>
              <Picture attachment={value} version="thumb" />
            </View>
            <Chip label="Remove" about="the receipt" icon={Trash} onPress={() => onChange(null)} />
          </>
        ) : (
          <>
            <Chip label="Take a photo" icon={Camera} onPress={() => void add('camera')} />
            <Chip label="Choose a photo" icon={Image} onPress={() => void add('library')} />
          </>
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  photo: {
    width: 72,
    height: 96,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.sunken,
  },
}));
