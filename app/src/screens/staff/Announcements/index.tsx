import type { Announcement } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { NewButton } from '@/components/manage/NewButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOwnFoundation } from '@/hooks/useOwnFoundation';
import { useManageText } from '@/i18n/manage';
import { AnnouncementEditor } from './AnnouncementEditor';
import { AnnouncementRow } from './AnnouncementRow';

export default function Announcements(): ReactElement {
  const t = useManageText();
  const query = useOwnFoundation();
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
        {({ announcements }) =>
          announcements.length === 0 ? (
            <EmptyState
              icon="megaphone-outline"
              title={t('noAnnouncements')}
              detail={t('noAnnouncementsDetail')}
              action={{ label: t('firstAnnouncement'), onPress: create }}
            />
          ) : (
            announcements.map((announcement) => (
              <AnnouncementRow
                key={announcement.id}
                announcement={announcement}
                onEdit={() => setEditing({ announcement })}
              />
            ))
          )
        }
      </QueryState>
      {editing && <AnnouncementEditor {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
