import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { useShellText } from '@/i18n/shell';
import { tabItems } from './tabItems';

export function TabBar(props: BottomTabBarProps): ReactElement {
  const t = useShellText();
  const items = tabItems(props);
  const crowded = items.length > 4;
  const { bottom, left, right } = props.insets;

  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" aria-label={t('sections')} style={styles.items}>
        {items.map(({ name, icon, active, open }) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(name)}
            aria-selected={active}
            onPress={open}
            style={[styles.item, !crowded && styles.even]}
          >
            <Icon name={icon} size={23} color={active ? 'tealText' : 'secondary'} />
            <Text
              variant="caption"
              color={active ? 'tealText' : 'secondary'}
              bold={active && !crowded}
              numberOfLines={1}
              maxFontSizeMultiplier={crowded ? 1 : 1.2}
              style={crowded && styles.smallLabel}
            >
              {t(name)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.hairline },
  items: { flexDirection: 'row', width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  even: { flexBasis: 0 },
  smallLabel: { fontSize: 10, letterSpacing: -0.2 },
});
