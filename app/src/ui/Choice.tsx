import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

const PILL_WIDTH = 90;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of several, as rows in a card. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <Card>
        {options.map((option) => (
          <Row
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            leading={option.leading}
            trailing={<View style={[styles.ring, option.value === value && styles.ringChosen]} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
    </View>
  );
}

/** One of a few short answers, side by side. `isCompact` fits three in a chat's card. */
export function ChoicePills<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: ChoiceProps<Value> & { isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  // Equal widths, until large text makes them wrap.
  const flexBasis = PILL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, isCompact ? styles.compact : { flexBasis }, isChosen && styles.chosen]}
          >
            {isChosen && <Icon glyph={Check} size={isCompact ? 14 : 18} color="onAccent" />}
            <Text
              variant={isCompact ? 'detail' : 'row'}
              weight="semibold"
              color={isChosen ? 'onAccent' : 'text'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: { width: 22, height: 22, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.muted },
  ringChosen: { borderWidth: 7, borderColor: colors.accent },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexGrow: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  compact: { minHeight: size.target, gap: space.xs },
  chosen: { backgroundColor: colors.accent },
}));
