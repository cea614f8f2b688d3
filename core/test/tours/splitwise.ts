import { ana, newIds, step } from './cast';

const [importId, id, kim, ...keys] = newIds();
const columns = [
  { key: keys[0], name: 'Ana', personId: ana, isNew: false },
  { key: keys[1], name: 'Kim', personId: kim, isNew: true },
];
const line = { id, date: '2027-01-09', what: 'Tea', category: 'drinks', amount: 400, currency: 'EUR' };

export const IMPORT_TOUR = [
  step('startImport', 'member', { importId, columns }),
  step('importLines', 'nobody', { importId, lines: [{ ...line, nets: [200, -200] }] }),
  step('finishImport', 'nobody', { importId, simplifies: true }),
  step('undoImport', 'nobody', { importId }),
];
