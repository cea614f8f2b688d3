import { memberOf } from '@friends/core/groups/rows';
import { setName } from '@friends/core/people/commands';
import { expect, test } from 'vitest';
import { startWorld } from '../sync/world';

test('jobs go on after the database has failed at the end of one', async () => {
  const { server, clock, ana, bo, groupId } = await startWorld();
  await server.pool.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'down'; end $$;
    create trigger fail before delete on graphile_worker._private_jobs execute function fail()`);
  await ana.act(setName, { name: 'Anna' });
  await expect.poll(() => server.logs.join()).toContain('A job failed');
  await server.pool.query('drop function fail cascade');

  await ana.act(setName, { name: 'Annabel' });
  await expect
    .poll(() => {
      clock.advance(100);
      return memberOf(bo.view, groupId, ana.personId).data.name;
    })
    .toBe('Annabel');
});
