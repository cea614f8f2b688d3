import type { Ending } from '@friends/client/types';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useClient } from '../../session/contexts';
import { useSignal } from '../../session/useLive';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { forgetPlace } from './forgetPlace';

const NOTES: Record<Ending, string | undefined> = {
  signedOut: undefined,
  revoked: 'This device was signed out. Sign in again to carry on.',
  deleted: 'Your account is deleted.',
};

const isForDeleting = (link: string | null): boolean => /\/account\/delete\/?([?#]|$)/.test(link ?? '');

/** Above the sign-in form: why the person sees it, when that is not obvious. */
export function SignedOutNote({ link }: { link: string | null }): ReactNode {
  const styles = useStyles();
  const ending = useSignal(useClient().ending);
  useEffect(() => {
    if (ending) forgetPlace(ending);
  }, [ending]);

  const note = ending ? NOTES[ending] : isForDeleting(link) && 'To delete your account, sign in to it first.';
  if (!note) return null;
  return (
    <View role="status" style={styles.note}>
      <Text weight="semibold">{note}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.sunken },
}));
