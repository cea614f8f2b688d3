import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { radius, themedStyles } from './theme';

interface StepperProps {
  /** What is counted, in the plural. */
  of: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ of, value, min, max, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        label={`Fewer ${of}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="row" centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        label={`More ${of}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  value: { minWidth: 20 },
}));
