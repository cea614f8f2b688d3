import { setCloseFriend } from '@friends/core/friends/commands';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useRun } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { ShowMore } from '../../ui/ShowMore';
import { Text } from '../../ui/Text';
import { useFriends } from '../friends/useFriends';

const WHY = 'Only close friends can ever see your location.';

/** Returns how to open the sheet. `next` is a step that needs at least one close friend. */
export function useCloseFriendsSheet(): (next?: () => void) => void {
  const go = useGo();
  const show = useDialog();
  return (next) =>
    show({
      type: 'custom',
      title: 'Choose close friends',
      render: (close) => (
        <CloseFriendsSheet
          needsOne={next !== undefined}
          onSaved={next ?? close}
          onFindFriends={() => {
            close();
            go.to('Friends');
          }}
        />
      ),
    });
}

interface CloseFriendsSheetProps {
  needsOne: boolean;
  onSaved: () => void;
  onFindFriends: () => void;
}

function CloseFriendsSheet({ needsOne, onSaved, onFindFriends }: CloseFriendsSheetProps): ReactNode {
  const run = useRun();
  // As they were on opening, so that saving undoes nothing that another device did meanwhile.
  const [friends] = useState(useFriends());
  const [picked, setPicked] = useState(friends.flatMap(({ id, isClose }) => (isClose ? id : [])));
  const [hasTried, setHasTried] = useState(false);
  const lacksOne = needsOne && picked.length === 0;

  function save(): void {
    setHasTried(true);
    if (lacksOne) return;
    for (const { id, isClose } of friends)
      if (isClose !== picked.includes(id)) run(setCloseFriend, { personId: id, isClose: !isClose });
    onSaved();
  }

  if (friends.length === 0)
    return (
      <>
        <Text color="muted">{`${WHY} Add a friend first: being in a group together isn’t enough.`}</Text>
        <Button label="Find friends" onPress={onFindFriends} />
      </>
    );
  return (
    <>
      <Text color="muted">
        {`${WHY} They also see whatever else you share with close friends, and aren’t told that you chose them.`}
      </Text>
      <ShowMore items={friends}>
        {(shown) => (
          <PeoplePicker
            label="Your friends"
            error={hasTried && lacksOne ? 'Choose at least one.' : undefined}
            people={shown}
            picked={picked}
            onChange={setPicked}
          />
        )}
      </ShowMore>
      <Button label={needsOne ? 'Continue' : 'Save'} onPress={save} />
    </>
  );
}
