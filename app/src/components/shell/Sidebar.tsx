import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useAffiliation } from '@/hooks/useAffiliation';
import { useShellText } from '@/i18n/shell';
import { useSession } from '@/stores/session';
import { tabItems } from './tabItems';

export function Sidebar(props: BottomTabBarProps): ReactElement {
  const t = useShellText();
  const user = useSession((session) => session.user);
  const affiliation = useAffiliation();
  const { top, bottom } = props.insets;

  return (
    <View style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.head}>
        <Wordmark size={15} />
        <Text variant="detail" numberOfLines={2}>
          {affiliation}
        </Text>
      </View>
      <ScrollView>
        <View role="tablist" aria-label={t('sections')} style={styles.items}>
          {tabItems(props).map(({ name, icon, active, open }) => (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(name)}
              aria-selected={active}
              onPress={open}
              feedback={active ? 'dim' : 'tint'}
              style={[styles.item, active && styles.active]}
            >
              {active && <View style={styles.marker} />}
              <Icon name={icon} size={20} color={active ? 'tealText' : 'secondary'} />
              <Text color={active ? 'ink' : 'secondary'} bold={active} maxFontSizeMultiplier={1.3}>
                {t(name)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <View style={styles.account}>
        <Avatar name={user?.fullName ?? ''} size={36} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={1}>
            {user?.fullName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {user?.email}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: sizes.sidebar,
    backgroundColor: colors.page,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  head: { padding: space.xl, gap: space.xs },
  items: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: 2 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.tealTint },
  marker: {
    position: 'absolute',
    left: 0,
    top: 10,
    bottom: 10,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.teal,
  },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  names: { flex: 1 },
});
