import type { FoundationPage } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { FoundationProfile } from '@/components/foundation/FoundationProfile';
import { FormFailure } from '@/components/shell/FormFailure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import type { TabNavigation } from '@/navigation/types';
import { api } from '@/services/api';
import { setCached } from '@/stores/cache';
import { useStaffForm } from '../editing/useStaffForm';
import { Colleagues } from './Colleagues';
import { LegalFields, PageFields } from './InfoFields';
import { infoOf, pageFields, readInfo } from './infoForm';
import { LogoCard } from './LogoCard';

const parts = ['page', 'legal', 'team'] as const;

export function InfoEditor({
  foundation,
  navigation,
}: {
  foundation: FoundationPage;
  navigation: TabNavigation;
}): ReactElement {
  const t = useFoundationInfoText();
  const common = useCommonText();
  const form = useEdits(infoOf(foundation));
  const guard = useDiscardGuard(form.dirty);
  const [part, setPart] = useState<(typeof parts)[number]>('page');
  const [previewing, setPreviewing] = useState(false);

  const save = useStaffForm(
    {
      dirty: form.dirty,
      saved: foundation,
      typed: form.values,
      onError: ({ problems: [first] }) => {
        if (first) setPart(pageFields.some((field) => field === first.field) ? 'page' : 'legal');
      },
    },
    async (seen) => {
      const params = { id: foundation.id };
      const changes = readInfo(form.changed);
      const saved = await api.updateFoundation({ params, body: { ...changes, seen: seen(changes) } });
      setCached('getFoundation', { params }, { ...foundation, ...saved });
      form.forget(form.values);
      return common('saved');
    },
  );

  // A tab cannot refuse to lose focus, so it asks as it leaves and comes back if the answer is no.
  useEffect(() =>
    navigation.addListener('blur', () =>
      guard(
        () => {
          form.forget(form.values);
          save.reset();
        },
        () => navigation.navigate('Tabs', { screen: 'FoundationInfo' }, { pop: true }),
      ),
    ),
  );

  return (
    <Screen
      title={t('title')}
      width="column"
      action={<Button compact variant="secondary" label={t('preview')} onPress={() => setPreviewing(true)} />}
      header={
        <Segmented
          label={t('title')}
          options={parts.map((value) => ({ value, label: t(value) }))}
          value={part}
          onChange={setPart}
        />
      }
      footer={
        form.dirty && (
          <>
            <FormFailure message={save.message} />
            <Button label={common('save')} busy={save.busy} onPress={save.submit} />
          </>
        )
      }
    >
      {part === 'page' && <LogoCard foundation={foundation} />}
      {part === 'page' && <PageFields form={form} problems={save.problems} />}
      {part === 'legal' && <LegalFields form={form} problems={save.problems} />}
      {part === 'team' && <Colleagues />}
      <Dialog wide visible={previewing} title={t('previewTitle')} onClose={() => setPreviewing(false)}>
        {form.dirty && <Banner tone="warning" message={t('previewUnsaved')} />}
        <FoundationProfile
          foundation={{ ...foundation, ...form.values, retentionMonths: foundation.retentionMonths }}
        />
      </Dialog>
    </Screen>
  );
}
