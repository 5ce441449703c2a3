import type { Foundation } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { Avatar } from '@/components/ui/Avatar';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import { api, pathOf } from '@/services/api';
import { discardFile } from '@/services/files/disk';
import { pickFile } from '@/services/files/pickFile';
import { uploadFile } from '@/services/files/uploadFile';
import { useRemoval } from '../editing/useStaffAction';
import { useStaffForm } from '../editing/useStaffForm';

export function LogoCard({ foundation: { id, name, logoUrl } }: { foundation: Foundation }): ReactElement {
  const t = useFoundationInfoText();
  const common = useCommonText();

  const upload = useStaffForm({ dirty: false }, async () => {
    const file = await pickFile('image');
    if (!file) return;
    await uploadFile({ path: pathOf('uploadLogo', { params: { id } }), file }).finally(() => discardFile(file.uri));
    return t('logoSaved');
  });
  const removal = useRemoval({
    question: { title: t('removeLogoTitle'), message: t('removeLogoMessage'), confirmLabel: common('remove') },
    remove: () => api.updateFoundation({ params: { id }, body: { logoUrl: null } }),
    done: t('logoRemoved'),
  });

  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={name} uri={logoUrl} size={64} />
        <View style={styles.beside}>
          <Text variant="detail">{t('logoHint')}</Text>
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={t(logoUrl ? 'changeLogo' : 'addLogo')}
              busy={upload.busy}
              onPress={upload.submit}
            />
            {logoUrl && <Button compact variant="dangerText" label={common('remove')} onPress={removal.run} />}
          </ButtonRow>
        </View>
      </View>
      <FormFailure message={upload.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  beside: { flex: 1, gap: space.sm },
});
