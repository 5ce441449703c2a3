import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/components/ui/announce';
import { Landing } from '@/components/ui/Landing';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useDocumentText } from '@/i18n/documents';

/** What to do at this stage of taking a photo. It takes the focus, since the button that led here is gone. */
export function CameraHint({ hint, failed }: { hint: string; failed: boolean }): ReactElement {
  const t = useDocumentText();
  const text = failed ? t('photoFailed') : hint;
  useAnnouncement(failed && text);
  return (
    <Landing label={text} style={styles.hint}>
      <Text color="white" center bold role={failed ? 'alert' : undefined}>
        {text}
      </Text>
    </Landing>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.lg, paddingVertical: space.md } });
