import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { PRODUCT_EMBLEMS } from '../groups/emblems';

/** Around each step before Home. An invite takes the place of the product's tiles. */
export function WelcomeFrame({ invite, children }: { invite: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Screen>
      <View role="main" style={styles.frame}>
        {invite ?? (
          <View style={styles.tiles}>
            {PRODUCT_EMBLEMS.map((emblem) => (
              <Tile key={emblem.hue} emblem={emblem} size={48} />
            ))}
          </View>
        )}
        {children}
      </View>
    </Screen>
  );
}

export function StepTitle({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <View style={styles.title}>
      <Heading level={1}>{title}</Heading>
      <Text color="muted">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    padding: space.sm,
    paddingBottom: space.xl,
  },
  tiles: { flexDirection: 'row', gap: space.sm },
  title: { gap: space.sm, marginVertical: space.sm },
});
