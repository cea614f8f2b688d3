import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice, useSession } from '../../session/contexts';
import { Chip } from '../../ui/Chip';
import { ErrorText } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useMedia } from '../media/MediaProvider';
import { type NewPicture, preparePicture } from '../media/preparePicture';
import { AvatarButton } from '../you/AvatarButton';

interface AvatarFieldProps {
  name: string;
  avatar: NewPicture | undefined;
  onChange: (avatar: NewPicture | undefined) => void;
}

/** Holds a photo on the device until there is a profile to put it on. */
export function AvatarField({ name, avatar, onChange }: AvatarFieldProps): ReactNode {
  const { personId } = useSession();
  const { media } = useDevice();
  const { preparer } = useMedia();
  const [failure, setFailure] = useState<string>();

  function replace(picture?: NewPicture): void {
    if (avatar) preparer.discard(avatar);
    setFailure(undefined);
    onChange(picture);
  }

  async function choose(): Promise<void> {
    const [file] = await media.pick('library', { limit: 1, onlyPhotos: true, isSquare: true });
    const picture = file && (await preparePicture(preparer, media, file, 'avatar'));
    if (typeof picture === 'string') setFailure(picture);
    else if (picture) replace(picture);
  }

  return (
    <>
      <View style={styles.row}>
        <AvatarButton
          person={{ id: personId, name: name.trim(), avatar }}
          onPress={() => void choose().catch(() => setFailure('Your photos didn’t open. Try again.'))}
        />
        {avatar ? (
          <Chip label="Remove photo" onPress={() => replace()} />
        ) : (
          <Text color="muted" style={styles.hint}>
            Add a photo, if you like.
          </Text>
        )}
      </View>
      <ErrorText error={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  hint: { flex: 1 },
});
