import { useId, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Icon } from './Icon';
import { describedBy, Labelled, type LabelProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

type Key = string | number | null | undefined;

interface ChipProps {
  option: Option<Key>;
  role: 'radio' | 'checkbox';
  selected: boolean;
  invalid?: boolean;
  onPress: () => void;
}

function Chip({ option, role, selected, invalid, onPress }: ChipProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={selected} feedback="dim" onPress={onPress} style={styles.target}>
      <View style={[styles.chip, invalid && styles.invalid, selected && styles.selected]}>
        {role === 'checkbox' && (
          <Icon name={selected ? 'checkmark' : 'add'} size={16} color={selected ? 'white' : 'secondary'} />
        )}
        <Text variant="label" color={selected ? 'white' : 'ink'} style={styles.label}>
          {option.label}
        </Text>
        {option.count !== undefined && (
          <Text variant="label" color={selected ? 'line' : 'secondary'}>
            {option.count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChoiceProps<Value> extends LabelProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  testID?: string;
}

function radios<Value extends Key>({ options, value, onChange, error }: ChoiceProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      option={option}
      selected={option.value === value}
      invalid={Boolean(error)}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One scrolling line that runs through the page's gutter to the screen's edges. */
export function FilterChips<Value extends Key>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={props.label} testID={props.testID} style={styles.line}>
        {radios(props)}
      </View>
    </ScrollView>
  );
}

export function ChoiceChips<Value extends Key>(props: ChoiceProps<Value>): ReactElement {
  const noteId = useId();
  return (
    <Labelled {...props} noteId={noteId}>
      <View
        role="radiogroup"
        aria-label={props.label}
        {...describedBy(noteId, props)}
        testID={props.testID}
        style={styles.wrap}
      >
        {radios(props)}
      </View>
    </Labelled>
  );
}

interface MultiProps<Value> extends LabelProps {
  options: readonly Option<Value>[];
  values: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
  testID?: string;
}

export function MultiChips<Value extends Key>({
  options,
  values,
  onChange,
  testID,
  ...label
}: MultiProps<Value>): ReactElement {
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Labelled {...label}>
      <View role="group" aria-label={label.label} testID={testID} style={styles.wrap}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            option={option}
            selected={values.includes(option.value)}
            invalid={Boolean(label.error)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touch,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  label: { flexShrink: 1 },
});
