import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { overPicture } from './overPicture';
import { Heading, Text } from './Text';
import {
  column,
  type Hue,
  size,
  space,
  type Theme,
  ThemeContext,
  themedStyles,
  themes,
  useTheme,
} from './theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** `false` leaves one out. */
  actions?: readonly (Required<Action> | false)[];
}

/** For the five tabs. */
export function TitleHeader({ title, actions }: Pick<HeaderProps, 'title' | 'actions'>): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.column, styles.bar, styles.titleBar, { marginTop: top }]}>
      <Heading level={1} style={styles.words}>
        {title}
      </Heading>
      <Actions actions={actions} />
    </View>
  );
}

/** `leading` is a picture before the title, and `titleAction` what a tap on the title does. */
export function Header({
  title,
  subtitle,
  leading,
  titleAction,
  onBack,
  actions,
}: HeaderProps & { leading?: ReactNode; titleAction?: Action }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.lined, { paddingTop: top }]}>
      <View style={[styles.column, styles.bar]}>
        {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
        {leading}
        <View style={[styles.words, styles.tall, !onBack && styles.inset]}>
          {/* Behind the title and not around it, which would no longer be read as a heading. */}
          {titleAction && (
            <Pressable
              role="button"
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={({ pressed }) => [styles.behindTitle, pressed && styles.pressed]}
            />
          )}
          <View style={titleAction && styles.untouchable}>
            <Heading level={1} variant="section" numberOfLines={1}>
              {title}
            </Heading>
            {subtitle ? (
              <Text variant="detail" color="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        <Actions actions={actions} />
      </View>
    </View>
  );
}

interface HeroProps extends HeaderProps {
  hue: Hue;
  /** A picture that fills the header. */
  backdrop?: ReactNode;
}

const OVER_BACKDROP: Theme = {
  ...themes.dark,
  tint: () => ({ fill: overPicture.shade, ink: overPicture.ink }),
};

/** For a page about one thing, in its hue or over its picture. */
export function HeroHeader({ backdrop, ...hero }: HeroProps): ReactNode {
  const isFocused = useIsFocused();
  const isUnderStatusBar = useSafeAreaInsets().top > 0;
  if (!backdrop) return <Hero {...hero} />;
  return (
    <View>
      {backdrop}
      {isFocused && isUnderStatusBar && <StatusBar style="light" />}
      <ThemeContext value={OVER_BACKDROP}>
        <Hero {...hero} />
      </ThemeContext>
    </View>
  );
}

function Hero({ title, subtitle, onBack, actions, hue }: HeroProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { fill, ink } = useTheme().tint(hue);
  return (
    <View style={{ paddingTop: top, backgroundColor: fill }}>
      <View style={[styles.column, styles.bar]}>
        {onBack && <IconButton label="Back" icon={ChevronLeft} hue={hue} onPress={onBack} />}
        <View style={styles.words} />
        <Actions actions={actions} hue={hue} />
      </View>
      <View style={[styles.column, styles.hero]}>
        <Heading
          level={1}
          maxFontSizeMultiplier={1.4}
          style={[{ color: ink }, title.length > 36 && styles.longTitle]}
        >
          {title}
        </Heading>
        <Text numberOfLines={2} style={{ color: ink }}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

function Actions({ actions, hue }: Pick<HeaderProps, 'actions'> & { hue?: Hue }): ReactNode {
  return actions?.map((action) => action && <IconButton key={action.label} {...action} hue={hue} />);
}

const useStyles = themedStyles(({ colors }) => ({
  column,
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  titleBar: { paddingStart: space.gutter, paddingTop: 20 },
  lined: { borderBottomWidth: 1, borderColor: colors.line },
  words: { flex: 1 },
  tall: { minHeight: size.target, justifyContent: 'center' },
  behindTitle: { position: 'absolute', inset: 0, borderRadius: space.sm },
  pressed: { backgroundColor: colors.sunken },
  untouchable: { pointerEvents: 'none' },
  inset: { paddingStart: 10 },
  hero: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  longTitle: { fontSize: 20, lineHeight: 25 },
}));
