import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { inputText } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const t = useCommonText();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputText, styles.input]}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" color="secondary" label={t('clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.hairline,
  },
  focused: { borderColor: colors.tealText, backgroundColor: colors.page },
  input: { minHeight: sizes.touch, paddingHorizontal: space.sm },
});
