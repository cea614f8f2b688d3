import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** Switches between ways of showing the same things. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="detail"
              weight={isChosen ? 'bold' : 'semibold'}
              color={isChosen ? 'text' : 'muted'}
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
  track: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.target / 2,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.muted, backgroundColor: colors.surface },
}));
