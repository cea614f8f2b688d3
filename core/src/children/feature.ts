import type { Feature } from '../sync/model';
import { mainSpace } from '../sync/space';
import {
  addChild,
  addChildToGroup,
  addGuardian,
  deleteChild,
  editChild,
  eraseChild,
  refreshChildMembership,
  removeGuardian,
} from './commands';
import { claimChild, openChildLink, revokeChildLink, takeOverMembership } from './handOver';
import { Child, childOf } from './rows';

export const children: Feature = {
  kinds: [Child],
  commands: [
    addChild,
    editChild,
    addGuardian,
    removeGuardian,
    addChildToGroup,
    refreshChildMembership,
    deleteChild,
    eraseChild,
    openChildLink,
    revokeChildLink,
    claimChild,
    takeOverMembership,
  ],
  grants: (reader, home) =>
    (childOf(reader, home)?.data.guardians ?? []).map((person) => ({
      space: mainSpace(home),
      person,
      floor: 0,
    })),
};
