import type { Teller } from '../activity/story';
import { albumPath } from '../paths';
import { albumTitle } from './views';

const photosAdded: Teller = ({ reader, groupId, actor, subjectId: albumId, count }) => {
  const title = albumTitle(reader, { groupId, albumId });
  if (!title) return undefined;
  const what = count === 1 ? 'a photo' : `${count} photos`;
  const sentence = `${actor} added ${what}${albumId === groupId ? '' : ` to ${title}`}`;
  return { sentence, path: albumPath(groupId, albumId), tool: 'photos' };
};

export const albumTellers = { photosAdded };
