import { type People, personAmong } from '@friends/core/expenses/ledger';
import type { Debt } from '@friends/core/expenses/rows';
import { groupOf } from '@friends/core/groups/rows';
import { wordMoney } from '@friends/core/money/words';
import { takes } from '@friends/core/payTo/request';
import { myWays } from '@friends/core/payTo/views';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { MyCode } from './MyCode';
import { OfferToShare } from './OfferToShare';

/** Returns a function that shows my code for what someone owes me, from which they can be marked as having paid. */
export function useShowCode(
  groupId: string,
  people: People,
  settleUp: (debt: Debt) => void,
): (debt: Debt) => void {
  const go = useGo();
  const show = useDialog();
  const { view, personId } = useSession();

  return (debt) => {
    const ways = myWays(view, personId).filter((way) => takes(way, debt.currency));
    const hasCode = ways.length > 0;
    show({
      type: 'custom',
      title: `${personAmong(people, debt.from).name} owes you ${wordMoney(debt)}`,
      render: (close) => (
        <>
          {hasCode ? (
            <>
              <MyCode ways={ways} money={debt} note={groupOf(view, groupId)?.data.name} />
              <OfferToShare groupId={groupId} />
            </>
          ) : (
            <>
              <Text color="muted">
                {`Add a way to pay you in ${debt.currency}, and this shows a QR code for the exact amount.`}
              </Text>
              <Button
                label="Add payment details"
                onPress={() => {
                  close();
                  go.to('PayTo', { groupId });
                }}
              />
            </>
          )}
          <Button
            variant={hasCode ? 'primary' : 'secondary'}
            label="Settle up"
            onPress={() => settleUp(debt)}
          />
        </>
      ),
    });
  };
}
