import type { Feature } from '../sync/model';
import {
  editAbout,
  eraseOwnHome,
  replacePersonalLink,
  setAvatar,
  setDiscovery,
  setName,
  setStatus,
} from './commands';
import { About, Audience, Profile, profileOf, spaceFor, Status } from './rows';

export const people: Feature = {
  kinds: [Profile, About, Status],
  commands: [setName, setAvatar, editAbout, setStatus, setDiscovery, replacePersonalLink, eraseOwnHome],
  grants: (reader, home) =>
    profileOf(reader, home)
      ? Audience.options.map((audience) => ({ space: spaceFor(audience, home), person: home, floor: 0 }))
      : [],
};
