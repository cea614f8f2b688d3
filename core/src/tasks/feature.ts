import type { Feature } from '../sync/model';
import { approveTask, reviewHandIn, sendTaskBack } from './approval';
import { addColumn, Board, editColumn, moveToColumn, removeColumn } from './board';
import {
  addChecklistItem,
  editChecklistItem,
  makeSubtask,
  removeChecklistItem,
  tickChecklistItem,
} from './checklist';
import { addTask, deleteTask, editTask, restoreTask } from './commands';
import { completeTask, skipTask, undoCompletion } from './completing';
import { claimTask, editTaskOnce, releaseTask, snoozeTask, takeOverTask } from './occurrenceCommands';
import { ChecklistItem, Completion, HandIn, PointsTotal, Task } from './rows';
import { shareTask } from './sharing';

export const tasks: Feature = {
  kinds: [Task, ChecklistItem, Completion, HandIn, PointsTotal, Board],
  commands: [
    addTask,
    editTask,
    deleteTask,
    restoreTask,
    shareTask,
    editTaskOnce,
    snoozeTask,
    claimTask,
    takeOverTask,
    releaseTask,
    completeTask,
    skipTask,
    undoCompletion,
    approveTask,
    sendTaskBack,
    addChecklistItem,
    editChecklistItem,
    tickChecklistItem,
    removeChecklistItem,
    makeSubtask,
    addColumn,
    editColumn,
    removeColumn,
    moveToColumn,
  ],
  onFileSettled: reviewHandIn,
};
