import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { useAnnouncement } from './announce';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  hint?: string | null;
  error?: string | null;
  optional?: boolean;
  /** Shows the error without announcing it: it appeared with many others, or changes while its field is typed in. */
  quiet?: boolean;
}

/** Ties a control to the line under it. */
export const describedBy = (noteId: string, { hint, error }: Pick<LabelProps, 'hint' | 'error'>): object => ({
  'aria-invalid': Boolean(error),
  'aria-describedby': error || hint ? noteId : undefined,
  accessibilityHint: error ?? hint ?? undefined,
});

/** The line under a control. An error takes the hint's place. */
export function ControlNote({
  label,
  hint,
  error,
  quiet,
  id,
}: Partial<LabelProps> & { id?: string }): ReactElement | null {
  useAnnouncement(!quiet && error && (label ? `${label}: ${error}` : error));
  if (error)
    return (
      <Text key={quiet ? 'quiet' : 'alert'} id={id} variant="caption" color="danger" role={quiet ? undefined : 'alert'}>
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
  quiet,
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
      <ControlNote id={noteId} label={label} hint={hint} error={error} quiet={quiet} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
