import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  hint?: string | null;
  error?: string | null;
  optional?: boolean;
}

/** The line under a control. An error takes the hint's place. */
export function ControlNote({
  hint,
  error,
  id,
}: Pick<LabelProps, 'hint' | 'error'> & { id?: string }): ReactElement | null {
  if (error)
    return (
      <Text key="error" id={id} variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  return hint ? (
    <Text id={id} variant="caption">
      {hint}
    </Text>
  ) : null;
}

export function Labelled({
  label,
  hint,
  error,
  optional,
  noteId,
  children,
}: LabelProps & { noteId?: string; children: ReactNode }): ReactElement {
  const t = useCommonText();
  return (
    <View style={styles.group}>
      <Text variant="label">
        {label}
        {optional && <Text variant="detail"> ({t('optional')})</Text>}
      </Text>
      {children}
      <ControlNote id={noteId} hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
