import type { Feature } from '../sync/model';
import { finishImport, importLines, startImport } from './commands';
import { ExpenseImport } from './rows';
import { undoImport } from './undo';

export const splitwise: Feature = {
  kinds: [ExpenseImport],
  commands: [startImport, importLines, finishImport, undoImport],
};
