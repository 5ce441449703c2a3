import { announcementInput, type Announcement } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { EditorDialog } from '@/components/manage/EditorDialog';
import { readInput } from '@/components/manage/readInput';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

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

  const save = useAction(async () => {
    const body = readInput(announcementInput, values);
    if (!announcement) await api.createAnnouncement({ body });
    else if (dirty) await api.updateAnnouncement({ params: { id: announcement.id }, body: changed });
    invalidate('getFoundation');
    toast(announcement ? common('saved') : t('announcementPublished'));
    onClose();
  });

  return (
    <EditorDialog
      wide
      title={t(announcement ? 'editAnnouncement' : 'newAnnouncement')}
      saveLabel={announcement ? common('save') : t('publish')}
      save={save}
      dirty={dirty}
      onClose={onClose}
    >
      <Field label={t('title')} value={values.title} onChangeText={set('title')} error={save.problems.title} />
      <Field
        multiline
        numberOfLines={8}
        label={t('announcementBody')}
        hint={t(announcement ? 'editAnnouncementHint' : 'newAnnouncementHint')}
        value={values.body}
        onChangeText={set('body')}
        error={save.problems.body}
      />
    </EditorDialog>
  );
}
