/** Why a command was not carried out. Outsiders get `not_found`, as if the thing did not exist. */
export type Refusal =
  | 'not_found'
  | 'not_allowed'
  | 'invalid'
  | 'already_exists'
  | 'unknown_command'
  | 'failed'
  | 'tool_off'
  | 'name_needed'
  | 'no_longer_member'
  | 'group_deleted'
  | 'group_full'
  | 'last_admin'
  | 'invite_ended'
  | 'event_cancelled'
  | 'too_many_chats'
  | 'too_many_pins'
  | 'poll_closed';
