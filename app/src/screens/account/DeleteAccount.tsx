import { formatDay, istanbulDay, type RetainedApplication } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useQuery } from '@/hooks/useQuery';
import { useAuthText } from '@/i18n/auth';
import { useLanguage } from '@/i18n/language';
import { useProfileText } from '@/i18n/profile';
import { useSession } from '@/stores/session';
import { useDeletion } from './useDeletion';

function Retained({ applications }: { applications: RetainedApplication[] }): ReactElement {
  const t = useProfileText();
  const language = useLanguage();
  return (
    <Card title={t('keptTitle')}>
      <Text color="secondary">{t(applications.length ? 'keptDetail' : 'noneKept')}</Text>
      <View>
        {applications.map(({ applicationId, foundationName, periodTitle, retentionMonths, keptUntil }) => (
          <Row key={applicationId} title={foundationName} detail={periodTitle}>
            <Text variant="detail">
              {t('keptUntil', { count: retentionMonths, day: formatDay(istanbulDay(keptUntil), language) })}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

export default function DeleteAccount(): ReactElement {
  const t = useProfileText();
  const auth = useAuthText();
  const student = useSession((session) => session.user?.role === 'student');
  const notice = useQuery('getDeletionNotice');
  const form = useForm('deleteMe', { password: '' }, useDeletion());

  return (
    <Screen back title={t('deleteAccount')} width="column">
      <QueryState query={notice}>
        {({ retained }) => (
          <>
            <Card title={t('erasedTitle')}>
              <Text color="secondary">{t(student ? 'erasedStudent' : 'erasedOther')}</Text>
            </Card>
            {student && <Retained applications={retained} />}
            <Field
              label={auth('password')}
              {...inputKinds.password}
              {...form.field('password')}
              onSubmitEditing={undefined}
            />
            <FormFailure message={form.message} />
            <Button variant="danger" label={t('deleteForGood')} busy={form.busy} onPress={form.submit} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
