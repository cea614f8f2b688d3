import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import type { Insets } from './camera';

const OSM_LICENCE = 'https://www.openstreetmap.org/copyright';

interface MapControlsProps {
  insets: Insets;
  credit: string | undefined;
  isStill: boolean;
  onZoom: (steps: number) => void;
  onReturn: (() => void) | undefined;
  onRetry: (() => void) | undefined;
}

export function MapControls({
  insets,
  credit,
  isStill,
  onZoom,
  onReturn,
  onRetry,
}: MapControlsProps): ReactNode {
  const styles = useStyles();
  const raised = { marginBottom: insets.bottom };
  return (
    <>
      {!isStill && onRetry && (
        <View style={[styles.retry, raised]}>
          <Chip label="No street map. Retry" icon={RotateCw} onPress={onRetry} />
        </View>
      )}
      {!isStill && (
        <View style={[styles.zoom, raised]}>
          {onReturn && <IconButton variant="quiet" label="Recentre" icon={LocateFixed} onPress={onReturn} />}
          <IconButton variant="quiet" label="Zoom in" icon={Plus} onPress={() => onZoom(1)} />
          <IconButton variant="quiet" label="Zoom out" icon={Minus} onPress={() => onZoom(-1)} />
        </View>
      )}
      {credit ? (
        <Text variant="tab" weight="regular" color="muted" style={[styles.credit, raised]}>
          {!isStill && credit.includes('OpenStreetMap') ? <Link href={OSM_LICENCE}>{credit}</Link> : credit}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  retry: { position: 'absolute', start: space.sm, bottom: space.gutter },
  zoom: {
    position: 'absolute',
    end: space.sm,
    bottom: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  credit: {
    position: 'absolute',
    end: space.sm,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.background,
  },
}));
