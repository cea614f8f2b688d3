import type { Feature } from '../sync/model';
import { addToAlbum, deleteFromAlbum, linkAlbum } from './commands';
import { AlbumItem, AlbumLink } from './rows';

export const albums: Feature = {
  kinds: [AlbumItem, AlbumLink],
  commands: [addToAlbum, deleteFromAlbum, linkAlbum],
};
