import type { Feature } from '../sync/model';
import { mainSpace } from '../sync/space';
import { setAvatar, setName } from './commands';
import { Profile, profileOf } from './rows';

export const people: Feature = {
  kinds: [Profile],
  commands: [setName, setAvatar],
  grants: (reader, home) =>
    profileOf(reader, home) ? [{ space: mainSpace(home), person: home, floor: 0 }] : [],
};
