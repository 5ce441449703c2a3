import { legalTexts } from '@scholarship/domain';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useQuery } from '@/hooks/useQuery';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/types';
import { drafts, useDraft, useDraftsState } from '@/stores/drafts';
import { Intro } from './Intro';
import { OpenDraft } from './OpenDraft';
import { Receipt } from './Receipt';

export default function ApplicationForm({ navigation, route }: ScreenProps<'ApplicationForm'>): ReactElement {
  const { periodId, foundationId } = route.params;
  const t = useFormText();
  const language = useLanguage();
  const foundation = useQuery('getFoundation', { params: { id: foundationId } });
  const applications = useOwnApplications();
  const listed = applications.data?.items.find((application) => application.periodId === periodId);

  const loaded = useDraftsState((state) => state.loaded);
  const receipt = useDraftsState((state) => state.receipts[periodId]);
  const period = useDraft(periodId, (entry) => entry?.draft.period);
  const summary = useDraft(periodId, (entry) => entry?.draft.foundation);
  const applicationId = useDraft(periodId, (entry) => entry?.draft.applicationId);

  // Before the paint, so that a draft from another device never shows the introduction.
  useLayoutEffect(() => {
    if (loaded && listed) drafts().receive(listed);
  }, [loaded, listed]);

  useEffect(() => {
    if (!loaded) return undefined;
    const engine = drafts();
    void engine.syncAll();
    return () => void engine.flush();
  }, [loaded]);

  const toDashboard = (): void => navigation.popTo('Tabs', { screen: 'Dashboard' });
  const submitted = listed && listed.status !== 'draft' ? listed : receipt;
  if (submitted) {
    return (
      <Receipt
        application={submitted}
        foundationName={foundation.data?.name ?? listed?.foundation.name}
        onView={() => navigation.replace('ApplicationDetail', { id: submitted.id })}
        onDone={toDashboard}
      />
    );
  }
  if (period && summary) {
    return (
      <OpenDraft
        period={period}
        foundation={summary}
        applicationId={applicationId}
        listed={listed}
        legal={foundation.data && legalTexts(foundation.data, language)}
        onDiscarded={() => (navigation.canGoBack() ? navigation.goBack() : toDashboard())}
      />
    );
  }
  if (loaded && foundation.data && applications.data) {
    return (
      <Intro
        foundation={foundation.data}
        period={foundation.data.periods.find(({ id }) => id === periodId)}
        applications={applications.data.items}
        onLeave={() => navigation.popTo('Foundation', { id: foundationId })}
      />
    );
  }
  return (
    <Screen back title={t('title')}>
      <QueryState query={{ ...(foundation.data ? applications : foundation), data: undefined }}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
