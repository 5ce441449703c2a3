import { formatPhone, limits, type User } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { inputKinds } from '@/components/shell/inputKinds';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { useForm } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';
import { useCommonText } from '@/i18n/common';
import { useProfileText } from '@/i18n/profile';
import { api } from '@/services/api';
import { renewSession, updateUser } from '@/stores/session';

interface Props {
  user: User;
  onClose: () => void;
}

export function PersonalEditor({ user, onClose }: Props): ReactElement {
  const t = useProfileText();
  const auth = useAuthText();
  const form = useForm('updateMe', { fullName: user.fullName, phone: formatPhone(user.phone) }, async (body) => {
    updateUser(await api.updateMe({ body }));
    onClose();
    toast(useCommonText.t('saved'));
  });
  return (
    <FormDialog title={t('personal')} form={form} onClose={onClose}>
      <Field label={auth('fullName')} {...inputKinds.name} {...form.field('fullName')} />
      <Field
        label={t('phone')}
        optional
        hint={user.role === 'student' ? t('phoneHint') : undefined}
        {...inputKinds.phone}
        {...form.field('phone')}
      />
    </FormDialog>
  );
}

export function EmailEditor({ onClose }: Props): ReactElement {
  const t = useProfileText();
  const auth = useAuthText();
  const form = useForm('changeEmail', { email: '', password: '' }, async (body) => {
    updateUser(await api.changeEmail({ body }));
    onClose();
    toast(useCommonText.t('saved'));
  });
  return (
    <FormDialog title={t('changeEmail')} form={form} onClose={onClose}>
      <Field label={t('newEmail')} hint={auth('emailHint')} {...inputKinds.email} {...form.field('email')} />
      <Field label={auth('password')} {...inputKinds.password} {...form.field('password')} />
    </FormDialog>
  );
}

export function PasswordEditor({ onClose }: Props): ReactElement {
  const t = useProfileText();
  const auth = useAuthText();
  const form = useForm('changePassword', { currentPassword: '', password: '' }, async (body) => {
    await renewSession(() => api.changePassword({ body }));
    onClose();
    toast(t('passwordChanged'));
  });
  return (
    <FormDialog title={t('changePassword')} form={form} onClose={onClose}>
      <Field label={t('currentPassword')} {...inputKinds.password} {...form.field('currentPassword')} />
      <Field
        label={auth('newPassword')}
        hint={auth('passwordHint', { count: limits.passwordLength })}
        {...inputKinds.newPassword}
        {...form.field('password')}
      />
    </FormDialog>
  );
}
