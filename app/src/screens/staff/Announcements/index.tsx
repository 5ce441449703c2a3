import type { Announcement } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { MoreButton } from '@/components/shell/MoreButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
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
    <Screen
      title={t('announcements')}
      subtitle={t('announcementsDetail')}
      action={<NewButton label={t('newAnnouncement')} onPress={create} />}
      onRefresh={query.refresh}
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="megaphone-outline"
              title={t('noAnnouncements')}
              detail={t('noAnnouncementsDetail')}
              action={{ label: t('firstAnnouncement'), onPress: create }}
            />
          ) : (
            items.map((announcement) => (
              <AnnouncementRow
                key={announcement.id}
                announcement={announcement}
                onEdit={() => setEditing({ announcement })}
              />
            ))
          )
        }
      </QueryState>
      <MoreButton list={query} />
      {editing && (
        <AnnouncementEditor
          announcement={query.items.find(({ id }) => id === editing.announcement?.id) ?? editing.announcement}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
