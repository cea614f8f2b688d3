import type { Feature } from '../sync/model';
import { addToAlbum, deleteFromAlbum, linkAlbum } from './commands';
import { AlbumItem, AlbumLink, AlbumTally } from './rows';

export const albums: Feature = {
  kinds: [AlbumItem, AlbumLink, AlbumTally],
  commands: [addToAlbum, deleteFromAlbum, linkAlbum],
};
