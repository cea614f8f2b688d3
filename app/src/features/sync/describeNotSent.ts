import type { NotSent } from '@friends/client/types';
import { addToAlbum, deleteFromAlbum, linkAlbum } from '@friends/core/albums/commands';
import { createChat, deleteChat, renameChat } from '@friends/core/chat/chatCommands';
import { deleteMessage, editMessage, react, sendMessage } from '@friends/core/chat/commands';
import { muteChat } from '@friends/core/chat/mutes';
import { pinMessage } from '@friends/core/chat/pins';
import { closePoll, vote } from '@friends/core/chat/polls';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  editEvent,
  restoreEvent,
} from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import {
  createGroup,
  deleteGroup,
  editGroup,
  restoreGroup,
  setCover,
  switchTool,
} from '@friends/core/groups/groupCommands';
import { revokeInvite } from '@friends/core/groups/inviteCommands';
import { answerJoinRequest, leaveGroup, removeMember, setRole } from '@friends/core/groups/memberCommands';
import { editAlertSettings, setGroupAlerts, switchAlertKind } from '@friends/core/notifications/commands';
import { setAvatar, setName } from '@friends/core/people/commands';

const TITLES: Record<string, string> = {
  [sendMessage.name]: 'Message',
  [editMessage.name]: 'Edit to a message',
  [deleteMessage.name]: 'Deleting a message',
  [react.name]: 'Reaction',
  [vote.name]: 'Vote',
  [closePoll.name]: 'Closing or reopening a poll',
  [pinMessage.name]: 'Pinning or unpinning a message',
  [createChat.name]: 'New chat',
  [renameChat.name]: 'Renaming a chat',
  [deleteChat.name]: 'Deleting a chat',
  [muteChat.name]: 'Muting or unmuting a chat',
  [addToAlbum.name]: 'Photos for an album',
  [deleteFromAlbum.name]: 'Deleting photos',
  [linkAlbum.name]: 'Link to an album',
  [setCover.name]: 'Group cover',
  [setAvatar.name]: 'Your picture',
  [createEvent.name]: 'New event',
  [editEvent.name]: 'Edit to an event',
  [answerEvent.name]: 'Answer to an event',
  [cancelEvent.name]: 'Cancelling an event',
  [restoreEvent.name]: 'Restoring an event',
  [deleteEvent.name]: 'Deleting an event',
  [createGroup.name]: 'New group',
  [editGroup.name]: 'Group settings',
  [switchTool.name]: 'Switching a tool',
  [deleteGroup.name]: 'Deleting a group',
  [restoreGroup.name]: 'Restoring a group',
  [revokeInvite.name]: 'Revoking an invite',
  [answerJoinRequest.name]: 'Answer to a join request',
  [leaveGroup.name]: 'Leaving a group',
  [removeMember.name]: 'Removing a member',
  [setRole.name]: 'Changing a role',
  [setName.name]: 'Your name',
  [editAlertSettings.name]: 'Notification settings',
  [switchAlertKind.name]: 'Switching a kind of notification',
  [setGroupAlerts.name]: 'Notifications from a group',
};

/** The fields of any command's input that hold a person's own words. */
const TYPED_FIELDS = new Set(['text', 'name', 'title', 'placeName', 'description', 'url']);

function typedIn(input: unknown): string[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([field, value]: [string, unknown]) =>
    typeof value === 'string' && value && TYPED_FIELDS.has(field)
      ? [value]
      : typedIn(field === 'mentions' ? undefined : value),
  );
}

export function describeNotSent({ name, input }: NotSent): { title: string; text: string } {
  return { title: TITLES[name] ?? 'A change', text: typedIn(input).join('\n') };
}
