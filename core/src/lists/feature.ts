import type { Feature } from '../sync/model';
import { addItems } from './adding';
import { claimItem, releaseItem } from './claims';
import { editItem } from './editItem';
import { announceShopping, createList, deleteList, editList, restoreList, startList } from './listCommands';
import { clearTicked, deleteItems, restoreItems } from './removing';
import { KnownItem, List, ListItem } from './rows';
import { tickItem, untickItems } from './ticking';

export const lists: Feature = {
  kinds: [List, ListItem, KnownItem],
  commands: [
    createList,
    startList,
    editList,
    deleteList,
    restoreList,
    announceShopping,
    addItems,
    editItem,
    tickItem,
    untickItems,
    claimItem,
    releaseItem,
    deleteItems,
    clearTicked,
    restoreItems,
  ],
};
