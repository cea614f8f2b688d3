export const IMPORT_TITLES = {
  startImport: 'Start of an import of expenses',
  importLines: 'Part of an import of expenses',
  finishImport: 'End of an import of expenses',
  undoImport: 'Undoing an import of expenses',
};
