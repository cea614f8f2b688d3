// The native half of expo-sqlite, on real SQLite built for WebAssembly. Its JavaScript half runs unchanged.

const files = new Map();
let callsUnderWay = 0;

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

// A native call returns in a later turn, so that other work can come between two.
async function later(work) {
  callsUnderWay++;
  await nextTurn();
  callsUnderWay--;
  return work();
}

class NativeDatabase {
  constructor(path) {
    if (!files.has(path)) files.set(path, new host.sqlite.Database());
    this.file = files.get(path);
  }
  // `export` closes the file and opens it again.
  initAsync = () => later(() => void this.file.export());
  execAsync = (sql) => later(() => void this.file.exec(sql));
  prepareAsync = (statement, sql) => later(() => void (statement.prepared = this.file.prepare(sql)));
  isInTransactionAsync = () =>
    this.execAsync('begin; rollback').then(
      () => false,
      () => true,
    );
}

class NativeStatement {
  runAsync = (_database, parameters) =>
    later(() => {
      // As on iOS, a text ends at its first NUL.
      this.prepared.bind(Object.values(parameters).map((value) => value?.split?.('\0')[0] ?? value));
      return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
    });
  getColumnNamesAsync = () => later(() => this.prepared.getColumnNames());
  finalizeAsync = () => later(() => void this.prepared.free());
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};

export const eraseDatabases = () => files.clear();

export async function databasesAtRest() {
  do await nextTurn();
  while (callsUnderWay > 0);
}
