import type { Announcement } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { CardListScreen } from '@/components/shell/CardListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useManageText } from '@/i18n/manage';
import { NewButton } from '../editing/NewButton';
import { AnnouncementEditor } from './AnnouncementEditor';
import { AnnouncementRow } from './AnnouncementRow';

export default function Announcements(): ReactElement {
  const t = useManageText();
  const query = usePagedQuery('listAnnouncements');
  const [editing, setEditing] = useState<{ announcement?: Announcement }>();
  const create = (): void => setEditing({});

  return (
    <CardListScreen
      title={t('announcements')}
      subtitle={t('announcementsDetail')}
      action={<NewButton label={t('newAnnouncement')} onPress={create} />}
      query={query}
      items={query.items}
      card={(announcement) => (
        <AnnouncementRow announcement={announcement} onEdit={() => setEditing({ announcement })} />
      )}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title={t('noAnnouncements')}
          detail={t('noAnnouncementsDetail')}
          action={{ label: t('firstAnnouncement'), onPress: create }}
        />
      }
    >
      {editing && (
        <AnnouncementEditor
          announcement={query.items.find(({ id }) => id === editing.announcement?.id) ?? editing.announcement}
          onClose={() => setEditing(undefined)}
        />
      )}
    </CardListScreen>
  );
}
