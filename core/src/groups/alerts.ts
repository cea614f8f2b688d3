import type { NewsType } from '../notifications/wording';
import { groupPath } from '../paths';
import { homeOf } from '../sync/space';
import { isAdmin } from './access';
import { memberOf } from './rows';

const joinRequest: NewsType = {
  word(reader, { space, id }, me) {
    const groupId = homeOf(space);
    const applicant = memberOf(reader, groupId, id)?.data;
    if (!isAdmin(reader, groupId, me) || applicant?.status !== 'requested') return undefined;
    const path = `${groupPath(groupId)}/settings`;
    return { kind: 'joinRequests', body: `${applicant.name} asks to join`, path };
  },
};

export const groupNews = { joinRequest };
