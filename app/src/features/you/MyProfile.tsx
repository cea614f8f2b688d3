import { editAbout } from '@friends/core/people/commands';
import { aboutOf, statusOf } from '@friends/core/people/rows';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Chevron, Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { AUDIENCES } from '../friends/AudiencePicker';
import { PLAYING } from '../friends/emblems';
import { ProfileCard } from '../friends/ProfileCard';
import { useChangePicture } from '../media/useChangePicture';
import { AvatarButton } from './AvatarButton';
import { StatusForm } from './StatusForm';
import { useChangeAvatar, useMe } from './useMe';

/** My profile as friends see it, with the ways to change it. */
export function MyProfile(): ReactNode {
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const me = useMe();
  const about = useLive(({ view, personId }) => aboutOf(view, personId)?.data, []);
  const status = useLive(({ view, personId }) => statusOf(view, personId), []);
  const changeAvatar = useChangeAvatar();
  const changeCover = useChangePicture({
    title: 'Your cover, which only friends see',
    purpose: 'cover',
    isFilled: Boolean(about?.cover),
    set: (cover) => run(editAbout, { changes: { cover } }),
  });
  const changeStatus = (): void =>
    show({
      type: 'custom',
      title: 'Playing now',
      holdsInput: true,
      render: (close) => <StatusForm close={close} />,
    });

  return (
    <>
      <ProfileCard
        person={me}
        about={about}
        avatar={<AvatarButton person={me} onPress={changeAvatar} />}
        onCover={
          <Chip label={about?.cover ? 'Change cover' : 'Add a cover'} icon={Image} onPress={changeCover} />
        }
        besideAvatar={<Chip label="Edit profile" icon={Pencil} onPress={() => go.to('EditProfile')} />}
      />
      <Card>
        <Row
          title={status?.text ?? 'Playing now'}
          detail={
            status ? `Playing now · ${AUDIENCES[status.audience].label}` : 'Share a song, a game or a show'
          }
          leading={<Tile emblem={PLAYING} />}
          trailing={<Chevron />}
          onPress={changeStatus}
        />
      </Card>
    </>
  );
}
