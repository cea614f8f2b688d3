import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../session/contexts';
import { Screen } from '../../ui/Screen';
import { column, space } from '../../ui/theme';
import { ABOVE_TAB_BAR } from '../../ui/toastOffset';
import { useIsWide } from '../../ui/useIsWide';
import { ScopeChips, useScopes } from '../groups/ScopeChips';
import { JotNote } from './JotNote';
import { Piles } from './Piles';

/** The To-do tab's part: my own notes and all my groups'. */
export function MyNotesPage(): ReactNode {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const { chosen } = useScopes('notes');
  return (
    // The tab bar under it is clear of the home bar already.
    <SafeAreaInsetsContext value={useIsWide() ? insets : { ...insets, bottom: 0 }}>
      <Screen
        onRefresh={() => session.refresh()}
        header={
          <View style={styles.chips}>
            <ScopeChips tool="notes" />
          </View>
        }
        footer={<JotNote groupId={chosen || session.personId} place="mine" below={ABOVE_TAB_BAR} />}
      >
        <Piles key={chosen} groupId={chosen || undefined} />
      </Screen>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  chips: { ...column, paddingTop: space.sm, paddingHorizontal: space.gutter },
});
