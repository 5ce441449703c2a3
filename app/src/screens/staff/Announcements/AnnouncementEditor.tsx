import { announcementInput, type Announcement } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { Field } from '@/components/ui/Field';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { readInput } from '../editing/readInput';
import { useStaffForm } from '../editing/useStaffForm';

export function AnnouncementEditor({
  announcement,
  onClose,
}: {
  announcement?: Announcement;
  onClose: () => void;
}): ReactElement {
  const t = useManageText();
  const common = useCommonText();
  const { values, changed, set, dirty } = useEdits({
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
  });

  const form = useStaffForm({ dirty, saved: announcement, typed: values }, async (seen) => {
    const body = readInput(announcementInput, values);
    if (!announcement) await api.createAnnouncement({ body });
    else await api.updateAnnouncement({ params: { id: announcement.id }, body: { ...changed, seen: seen(changed) } });
    onClose();
    return announcement ? common('saved') : t('announcementPublished');
  });

  return (
    <FormDialog
      wide
      title={t(announcement ? 'editAnnouncement' : 'newAnnouncement')}
      submitLabel={announcement ? common('save') : t('publish')}
      form={form}
      onClose={onClose}
    >
      <Field label={t('title')} value={values.title} onChangeText={set('title')} error={form.problems.title} />
      <Field
        multiline
        numberOfLines={8}
        label={t('announcementBody')}
        hint={t(announcement ? 'editAnnouncementHint' : 'newAnnouncementHint')}
        value={values.body}
        onChangeText={set('body')}
        error={form.problems.body}
      />
    </FormDialog>
  );
}
