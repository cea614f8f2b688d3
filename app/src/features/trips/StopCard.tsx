import { personIn } from '@friends/core/groups/views';
import { homeOf } from '@friends/core/sync/space';
import type { Days } from '@friends/core/time/days';
import type { StopRow } from '@friends/core/trips/rows';
import { joined } from '@friends/core/words';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { countryOf } from './countries';
import { type NumberedStop, StopBadge } from './StopBadge';
import { StopPhotos } from './StopPhotos';
import { useStopMenu } from './useStopMenu';
import { wordStopDay } from './wording';

/** The days are the trip's. */
interface StopCardProps extends NumberedStop, Days {
  isChosen: boolean;
  onShowOnMap: (stop: StopRow) => void;
}

export const StopCard = memo(function StopCard({
  stop,
  number,
  isChosen,
  onShowOnMap,
  ...days
}: StopCardProps): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const openMenu = useStopMenu(stop);
  const { place, date, text, addedBy } = stop.data;
  const home = homeOf(stop.space);
  const author = useLive(
    ({ view, personId }) => addedBy !== home && addedBy !== personId && personIn(view, home, addedBy).name,
    [home, addedBy],
  );
  const details = [
    wordStopDay(days, date, dates),
    place.city && place.city !== place.name ? place.city : place.country && countryOf(place.country).name,
    author && `by ${author}`,
    stop.pending && 'Pending',
  ];
  return (
    <View
      role="article"
      aria-label={`Stop ${number}: ${place.name}`}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Row
        title={place.name}
        detail={joined(details)}
        leading={<StopBadge stop={stop} number={number} />}
        controls={
          openMenu && (
            <IconButton
              variant="quiet"
              label={`Options for ${place.name}`}
              icon={Ellipsis}
              onPress={openMenu}
            />
          )
        }
        onPress={place.point && (() => onShowOnMap(stop))}
      />
      {text ? (
        <Text selectable style={styles.note}>
          {text}
        </Text>
      ) : null}
      <StopPhotos stop={stop} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent },
  note: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
