import type { Foundation } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemoval } from '@/components/manage/useRemoval';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCommonText } from '@/i18n/common';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import { api, pathOf } from '@/services/api';
import { discardFile } from '@/services/files/disk';
import { pickFile } from '@/services/files/pickFile';
import { uploadFile } from '@/services/files/uploadFile';
import { invalidate } from '@/stores/cache';

export function LogoCard({ foundation: { id, name, logoUrl } }: { foundation: Foundation }): ReactElement {
  const t = useFoundationInfoText();
  const common = useCommonText();

  const upload = useAction(async () => {
    const file = await pickFile('image');
    if (!file) return;
    await uploadFile({ path: pathOf('uploadLogo', { params: { id } }), file }).finally(() => discardFile(file.uri));
    invalidate('getFoundation');
    toast(t('logoSaved'));
  });
  const removal = useRemoval({
    question: { title: t('removeLogoTitle'), message: t('removeLogoMessage'), confirmLabel: common('remove') },
    remove: () => api.updateFoundation({ params: { id }, body: { logoUrl: null } }),
    done: t('logoRemoved'),
    stale: ['getFoundation'],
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
              onPress={upload.run}
            />
            {logoUrl && <Button compact variant="dangerText" label={common('remove')} onPress={removal.run} />}
          </ButtonRow>
        </View>
      </View>
      {upload.error && <Banner tone="danger" message={upload.error.message} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  beside: { flex: 1, gap: space.sm },
});
