import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../features/chat/useChats';
import { useFriendCount } from '../features/friends/useFriends';
import { useTodayCount } from '../features/tasks/useTodos';
import { Badge } from '../ui/Badge';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsKeyboardOpen } from '../ui/useIsKeyboardOpen';
import { useIsWide } from '../ui/useIsWide';
import { TAB_NAMES, type TabName } from './routes';
import { useGo } from './useGo';

export const TABS: Record<TabName, { label: string; icon: Glyph }> = {
  Home: { label: 'Home', icon: House },
  Chats: { label: 'Chats', icon: MessageCircle },
  Todo: { label: 'To-do', icon: CircleCheck },
  Nearby: { label: 'Nearby', icon: MapPin },
  You: { label: 'You', icon: User },
};

export const CurrentTabContext = createContext<TabName>('Home');

/** Nothing in a wide window, which has the rail, or while the keyboard needs the room. */
export function BottomBar(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (useIsWide() || isKeyboardOpen) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <TabButtons />
    </View>
  );
}

export function SideRail(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top + space.gutter }]}>
      <TabButtons isRail />
    </View>
  );
}

function TabButtons({ isRail }: { isRail?: boolean }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const current = use(CurrentTabContext);
  const requests = useFriendCount('askedMe');
  const badges: Partial<Record<TabName, { count: number; of: string }>> = {
    Chats: { count: useUnreadCount(), of: 'unread' },
    Todo: { count: useTodayCount(), of: 'for today' },
    You: { count: requests, of: requests === 1 ? 'friend request' : 'friend requests' },
  };
  return (
    <View role="tablist" aria-label="Main" style={isRail ? styles.down : styles.across}>
      {TAB_NAMES.map((name) => {
        const { label, icon } = TABS[name];
        const isCurrent = name === current;
        const color = isCurrent ? 'accentText' : 'muted';
        const badge = badges[name];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badge?.count ? `${label}, ${badge.count} ${badge.of}` : label}
            aria-selected={isCurrent}
            onPress={() => go.toTab(name)}
            style={[styles.tab, !isRail && styles.share]}
          >
            <View style={[styles.icon, isCurrent && styles.current]}>
              <Icon glyph={icon} size={23} color={color} />
            </View>
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
            <View style={styles.badge}>{badge && <Badge {...badge} />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  rail: { width: 84, borderEndWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  across: { flexDirection: 'row' },
  down: { gap: space.xs },
  tab: { minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
  share: { flex: 1 },
  icon: { width: 52, height: 31, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  current: { backgroundColor: colors.softAccent },
  badge: { position: 'absolute', top: 4, start: '50%', marginStart: 3 },
}));
