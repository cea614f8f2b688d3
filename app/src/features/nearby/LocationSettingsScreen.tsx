import { hideLocation, shareFromDevice, stopHiding, stopSharing } from '@friends/core/nearby/commands';
import { isLocating, ruleOf, Situation } from '@friends/core/nearby/rows';
import { closeFriendsOf, unconfirmedChange } from '@friends/core/nearby/views';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDevice } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { AUDIENCES, wordViewers } from '../friends/AudiencePicker';
import { useCloseFriendsSheet } from './CloseFriendsSheet';
import { LocationNotice } from './LocationNotice';
import { useHasNearby, useSharing, useSharingDevice } from './useSharing';
import { useSharingSheets } from './useSharingSheets';
import { WhoSeesMe } from './WhoSeesMe';
import { SITUATIONS, SWITCHED_OFF, wordUntil } from './wording';

export function LocationSettingsScreen(): ReactNode {
  const go = useGo();
  const chooseCloseFriends = useCloseFriendsSheet();
  return (
    <Screen header={<Header title="Location" onBack={go.back} />}>
      {!useHasNearby() && <Text color="muted">{SWITCHED_OFF}</Text>}
      <LocationNotice />
      <Switches />
      <Section
        title="Who sees me where"
        action={{ label: 'Close friends', onPress: () => chooseCloseFriends() }}
      >
        <Card>
          {Situation.options.map((situation) => (
            <SituationRow key={situation} situation={situation} />
          ))}
        </Card>
      </Section>
      <Section title="Who sees me now">
        <WhoSeesMe />
      </Section>
    </Screen>
  );
}

function Switches(): ReactNode {
  const sharing = useSharing();
  const { sharedUntil, hiddenUntil, device, isFromHere } = sharing;
  const { share } = useSharingSheets();
  const { withThisDevice } = useSharingDevice();
  const { background, openSettings } = useDevice().location;
  const mayBeEnded = useLive(() => background?.isAllowedAlways.value === false, [background]);
  const dates = useDates();
  const run = useRun();
  const unconfirmed = useLive(({ view, personId }) => unconfirmedChange(view, personId, dates.now), [dates]);
  const waiting = unconfirmed === 'hiding' ? 'Not hidden yet' : undefined;
  const whileOn = hiddenUntil && !waiting ? 'Paused while you hide' : 'With close friends only';
  return (
    <Card>
      <SwitchRow
        title="Share my location"
        detail={sharedUntil ? whileOn : (waiting ?? 'Off')}
        leading={<Icon glyph={Navigation} />}
        isOn={sharedUntil !== null}
        onChange={(isOn) => (isOn ? share() : run(stopSharing, {}))}
      />
      {sharedUntil !== null && !hiddenUntil && (
        <Row
          title="How long"
          detail={`On ${wordUntil(sharedUntil, dates)}`}
          leading={<Icon glyph={Clock} />}
          trailing={<Chevron />}
          onPress={share}
        />
      )}
      {isLocating(sharing) && (
        <Row
          title="Shared from"
          detail={isFromHere ? 'This device' : device?.name}
          leading={<Icon glyph={Smartphone} />}
          controls={
            !isFromHere && (
              <Chip
                label="Use this device"
                onPress={() => withThisDevice((here) => run(shareFromDevice, { device: here }))}
              />
            )
          }
        />
      )}
      {sharedUntil !== null && isFromHere && mayBeEnded && (
        <Row
          title="Keep sharing when the app is closed"
          detail="Allow location all the time in your phone’s settings."
          leading={<Icon glyph={Power} />}
          trailing={<Chevron />}
          onPress={openSettings}
        />
      )}
      <SwitchRow
        title="Undercover"
        detail={
          hiddenUntil ? (waiting ?? `Hidden ${wordUntil(hiddenUntil, dates)}`) : 'Hides you, and tells nobody'
        }
        leading={<Icon glyph={EyeOff} />}
        isOn={hiddenUntil !== null}
        onChange={(isOn) => (isOn ? run(hideLocation, { hours: null }) : run(stopHiding, {}))}
      />
    </Card>
  );
}

function SituationRow({ situation }: { situation: Situation }): ReactNode {
  const go = useGo();
  const detail = useLive(
    ({ view, personId }) => {
      const rule = ruleOf(view, personId, situation);
      if (!rule && situation !== 'elsewhere') return 'No zone set';
      if (!rule?.viewers) return 'All close friends';
      const chosen = closeFriendsOf(view, personId).filter(({ id }) => rule.viewers?.includes(id));
      return chosen.length > 0 ? wordViewers(chosen) : AUDIENCES.nobody.label;
    },
    [situation],
  );
  return (
    <Row
      title={SITUATIONS[situation].label}
      detail={detail}
      leading={<Tile emblem={SITUATIONS[situation]} />}
      trailing={<Chevron />}
      onPress={() => go.to('LocationRule', { situation })}
    />
  );
}
