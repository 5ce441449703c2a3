import {
  docTypeName,
  formatDay,
  formatPhone,
  legalTexts,
  neededDocTypes,
  periodAction,
  type FormValues,
  type FoundationPage,
  type OwnApplication,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { drafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { Point } from './Point';
import { lastApplication, reusableAnswers } from './prefill';

interface IntroProps {
  foundation: FoundationPage;
  period: Period | undefined;
  applications: OwnApplication[];
  onLeave: () => void;
}

/** Comes before step 1, because a draft reaches the server from its first keystroke. */
export function Intro({ foundation, period, applications, onLeave }: IntroProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const large = useLargeText();
  const user = useSession((session) => session.user);
  const { id, name, logoUrl, contactPhone } = foundation;
  const approvedBefore = applications.some((each) => each.foundationId === id && each.status === 'approved');
  const action = period && periodAction(period, { approvedBefore }, serverNow());
  const obstacle = action === 'closed' || action === 'not_open' || action === 'not_scholar' ? action : undefined;

  if (!period || obstacle) {
    return (
      <Screen back title={t('title')} subtitle={name}>
        <EmptyState
          icon="lock-closed-outline"
          title={t(obstacle ?? 'noPeriod')}
          action={{ label: t('toFoundation'), onPress: onLeave }}
        />
      </Screen>
    );
  }

  const start = (suggestions: FormValues): void =>
    drafts().start({ period, foundation: { id, name, logoUrl, contactPhone } }, suggestions);
  const startBlank = (): void =>
    start({
      ...(user?.fullName && { 'answers.fullName': user.fullName }),
      ...(user?.phone && { 'answers.phone': formatPhone(user.phone) }),
    });
  const last = lastApplication(applications);
  const documents = neededDocTypes(period).map((docType) => docTypeName(docType, language));

  const buttons = last ? (
    <>
      <Button label={t('fillFromLast')} onPress={() => start(reusableAnswers(last, language))} />
      <Button variant="text" label={t('startBlank')} onPress={startBlank} />
    </>
  ) : (
    <Button label={t('start')} onPress={startBlank} />
  );

  return (
    <Screen back textOnly title={t('introTitle')} subtitle={large ? undefined : name} footer={!large && buttons}>
      {large && <Text variant="detail">{name}</Text>}
      <Text variant="heading">{period.title}</Text>
      <Point icon="calendar-outline" text={t('deadline', { day: formatDay(period.closesAt, language) })} />
      <Point icon="list-outline" text={t('introSteps')} />
      {documents.length > 0 && (
        <Point icon="document-attach-outline" text={t('introDocuments', { documents: documents.join(', ') })} />
      )}
      <Point icon="eye-off-outline" text={t('introPrivate')} />
      <Card title={t('privacyNotice')} subtitle={t('noticeRead')}>
        <Text variant="detail">{legalTexts(foundation, language).privacyNotice}</Text>
      </Card>
      {large && buttons}
    </Screen>
  );
}
