import { isTransient, isUnreachable } from './database/errors';
import { errorCode } from './errorCode';
import { StartupProblem } from './StartupProblem';

const WITH_LOGIN = 'as in postgres://USER:PASSWORD@localhost/friends';

/** One sentence on what to do about a failed start, or nothing if the cause is not a known one. */
export function startupAdvice(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof StartupProblem) return error.message;
  return listeningAdvice(error) ?? databaseAdvice(error);
}

function listeningAdvice(error: Error): string | undefined {
  if ('hostname' in error && errorCode(error)) {
    return 'A host name was not found: correct it in DATABASE_URL or HOST.';
  }
  if (!('syscall' in error) || error.syscall !== 'listen') return undefined;
  const port = 'port' in error ? `Port ${String(error.port)}` : 'The port';
  switch (errorCode(error) ?? '') {
    case 'EADDRINUSE':
      return `${port} is taken: stop the program that uses it, or set PORT to another.`;
    case 'EACCES':
      return `${port} is closed to this user: set PORT to one above 1023.`;
    default:
      return 'Set HOST to an address of this machine, such as 127.0.0.1.';
  }
}

function databaseAdvice(error: Error): string | undefined {
  switch (errorCode(error) ?? '') {
    case '3D000':
      return 'The database does not exist: create it with `createdb`, or set DATABASE_URL to one that does.';
    case '28000':
      return `PostgreSQL does not know or admit this role: create it with \`createuser --createdb\`, or name another in DATABASE_URL, ${WITH_LOGIN}.`;
    case '28P01':
      return `PostgreSQL refused the password: put the right role and password in DATABASE_URL, ${WITH_LOGIN}.`;
    case '42501':
      // The message comes in the database's language, while the routine's name is the same everywhere.
      return 'routine' in error && error.routine === 'createdb'
        ? 'This role may not create a database: allow it with `ALTER ROLE name CREATEDB`, or set DATABASE_URL to a database that it owns.'
        : 'This role may not use the database: make it the owner with `ALTER DATABASE name OWNER TO role`, or name another in DATABASE_URL.';
  }
  if (error.message.includes('client password must be')) {
    return `PostgreSQL asks for a password: put it in DATABASE_URL, ${WITH_LOGIN}.`;
  }
  if (isUnreachable(error)) {
    return 'PostgreSQL does not answer: start it, or set DATABASE_URL to where it runs.';
  }
  if (isTransient(error)) {
    return 'PostgreSQL is starting, stopping or out of room: see its log, then start again.';
  }
  return undefined;
}
