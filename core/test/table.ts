import { NO_ROWS } from '@friends/dev/harness/invariants';
import { createGroup } from '../src/groups/groupCommands';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { setName } from '../src/people/commands';
import { runCommand } from '../src/sync/command';
import { Layer } from '../src/sync/layer';
import { Reader } from '../src/sync/source';

export const NOW = Date.UTC(2027, 0, 9, 12);

/** Commands on rows in memory, with Ana (the admin), Bo and Cleo in one group. */
export function setTable() {
  const rows = new Layer(NO_ROWS);
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
  const groupId = newId();

  /** Returns the transaction, whose writes are kept unless it was refused. */
  function run(actor, command, input = {}, now = NOW) {
    const circumstances = { commandId: newId(), actor, at: now, now };
    const tx = runCommand(command, command.input.parse({ groupId, ...input }), rows, circumstances);
    if (!tx.refusal) for (const row of tx.written()) rows.put(row);
    return tx;
  }

  function signUp(name) {
    const personId = newId();
    run(personId, setName, { name });
    return personId;
  }

  function admit(name, withHistory = false) {
    const [personId, inviteId] = [signUp(name), newId()];
    run(ana, openInvite, { inviteId, withHistory });
    run(personId, joinGroup, { inviteId });
    return personId;
  }

  const ana = signUp('Ana');
  run(ana, createGroup, { name: 'Flat', purpose: 'friends' });
  return {
    reader: new Reader(rows),
    newId,
    run,
    signUp,
    admit,
    groupId,
    ana,
    bo: admit('Bo'),
    cleo: admit('Cleo'),
  };
}
