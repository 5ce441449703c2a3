import { inviteDays, type Foundation } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormDialog } from '@/components/shell/FormDialog';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { MoreButton } from '@/components/shell/MoreButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAddFoundationText } from '@/i18n/addFoundation';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

function InviteAgain({ foundation, onClose }: { foundation: Foundation; onClose: () => void }): ReactElement {
  const t = useAddFoundationText();
  const form = useForm('inviteFirstStaff', { staffEmail: '' }, async (body) => {
    await api.inviteFirstStaff({ params: { id: foundation.id }, body });
    onClose();
    toast(t('invited', { name: foundation.name, email: body.staffEmail.trim() }));
  });
  return (
    <FormDialog title={foundation.name} submitLabel={t('send')} form={form} onClose={onClose}>
      <Text color="secondary">{t('inviteAgainDetail')}</Text>
      <Field label={t('staffEmail')} {...inputKinds.email} autoComplete="off" {...form.field('staffEmail')} />
    </FormDialog>
  );
}

export default function AddFoundation(): ReactElement {
  const t = useAddFoundationText();
  const foundations = usePagedQuery('listFoundations');
  const [inviting, setInviting] = useState<Foundation>();
  const form = useForm('createFoundation', { name: '', staffEmail: '' }, async (body, clear) => {
    const { name } = await api.createFoundation({ body });
    clear();
    invalidate('listFoundations');
    toast(t('invited', { name, email: body.staffEmail.trim() }));
  });

  return (
    <Screen title={t('title')} subtitle={t('detail')} width="column" onRefresh={foundations.refresh}>
      <Card>
        <Field label={t('name')} autoCapitalize="words" {...form.field('name')} />
        <Field
          label={t('staffEmail')}
          hint={t('staffEmailHint', { count: inviteDays })}
          {...inputKinds.email}
          autoComplete="off"
          {...form.field('staffEmail')}
        />
        <FormFailure message={form.message} />
        <Button label={t('add')} busy={form.busy} onPress={form.submit} />
      </Card>
      <Section title={t('existing')}>
        <QueryState query={foundations}>
          {({ items }) => (
            <View>
              {items.length === 0 && <EmptyState icon="business-outline" title={t('none')} />}
              {items.map((foundation) => (
                <Row
                  key={foundation.id}
                  title={foundation.name}
                  detail={foundation.contactEmail || undefined}
                  left={<Avatar name={foundation.name} uri={foundation.logoUrl} />}
                  right={
                    <IconButton
                      icon="mail-outline"
                      label={t('inviteAgainAt', { name: foundation.name })}
                      onPress={() => setInviting(foundation)}
                    />
                  }
                />
              ))}
            </View>
          )}
        </QueryState>
        <MoreButton list={foundations} />
      </Section>
      {inviting && <InviteAgain foundation={inviting} onClose={() => setInviting(undefined)} />}
    </Screen>
  );
}
