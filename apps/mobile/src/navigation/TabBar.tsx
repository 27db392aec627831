import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOrganization } from '../shared/session';
import { makeStyles } from '../shared/theme';
import { CountBadge, Icon, Logo, Stack, Tappable, Text } from '../shared/ui';
import { useTabs, type Tab, type TabName } from './tabs';

interface BarProps {
  current: string;
  onOpen(name: TabName): void;
}

interface TabListProps extends BarProps {
  inSidebar?: boolean;
}

const useNoBadge = (): number => 0;

function TabButton({ tab, current, onOpen, inSidebar }: TabListProps & { tab: Tab }): ReactNode {
  const styles = useStyles();
  const { name, icon, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const isCurrent = name === current;
  const ink = isCurrent ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count > 0 ? `${name}, ${count}` : name}
      onPress={() => onOpen(name)}
      style={inSidebar ? [styles.sideTab, isCurrent && styles.currentSideTab] : styles.bottomTab}
    >
      <Icon name={icon} size={inSidebar ? 18 : 22} color={ink} />
      <Text
        variant={inSidebar ? 'label' : 'tab'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
      <View style={inSidebar ? styles.sideCount : styles.bottomCount}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}

function TabList(props: TabListProps): ReactNode {
  return (
    <Stack role="tablist" row={!props.inSidebar} gap="none">
      {useTabs().map((tab) => (
        <TabButton key={tab.name} tab={tab} {...props} />
      ))}
    </Stack>
  );
}

export function BottomBar(props: BarProps): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View role="navigation" style={[styles.bottomBar, safeArea]}>
      <TabList {...props} />
    </View>
  );
}

export function Sidebar(props: BarProps): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top, marginLeft: left }]}>
      <Stack row style={styles.brand}>
        <Logo size={34} />
        <Stack fill gap="none">
          <Text variant="subheading">Toeboard</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {useOrganization().name}
          </Text>
        </Stack>
      </Stack>
      <TabList {...props} inSidebar />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bottomBar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  bottomTab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  bottomCount: { position: 'absolute', top: 3, left: '50%', marginLeft: space.xs },
  sidebar: {
    width: 232,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  brand: { paddingHorizontal: space.sm, paddingVertical: 21 },
  sideTab: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  currentSideTab: { backgroundColor: colors.accentTint },
  sideCount: { marginLeft: 'auto' },
}));
