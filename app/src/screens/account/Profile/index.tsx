import { formatPhone } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageSwitch } from '@/components/shell/LanguageSwitch';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAffiliation } from '@/hooks/useAffiliation';
import { useSignOut } from '@/hooks/useSignOut';
import { useProfileText } from '@/i18n/profile';
import { useShellText } from '@/i18n/shell';
import type { ScreenProps } from '@/navigation/types';
import { useSession } from '@/stores/session';
import { ChatSection } from './ChatSection';
import { EmailEditor, PasswordEditor, PersonalEditor } from './editors';
import { NotificationSection } from './NotificationSection';

const editors = { personal: PersonalEditor, email: EmailEditor, password: PasswordEditor };

export default function Profile({ navigation }: ScreenProps<'Profile'>): ReactElement | null {
  const t = useProfileText();
  const shell = useShellText();
  const user = useSession((session) => session.user);
  const affiliation = useAffiliation();
  const signOut = useSignOut();
  const [editing, setEditing] = useState<keyof typeof editors>();
  if (!user) return null;
  const Editor = editing && editors[editing];

  return (
    <Screen title={t('title')} width="column">
      <View style={styles.head}>
        <Avatar name={user.fullName} size={64} />
        <View style={styles.names}>
          <Text variant="heading">{user.fullName}</Text>
          <Text color="secondary">{affiliation}</Text>
        </View>
      </View>
      <Section title={t('account')}>
        <View>
          <Row
            icon="person-outline"
            title={t('personal')}
            detail={formatPhone(user.phone) || t('noPhone')}
            onPress={() => setEditing('personal')}
          />
          <Row icon="mail-outline" title={t('changeEmail')} detail={user.email} onPress={() => setEditing('email')} />
          <Row icon="key-outline" title={t('changePassword')} onPress={() => setEditing('password')} />
        </View>
      </Section>
      <Section title={shell('language')}>
        <LanguageSwitch />
      </Section>
      {user.role === 'student' && (
        <>
          <NotificationSection user={user} />
          <ChatSection />
        </>
      )}
      <View>
        <Row danger icon="log-out-outline" title={t('signOut')} chevron={false} onPress={() => void signOut.run()} />
        <Row
          danger
          icon="trash-outline"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
      {Editor && <Editor user={user} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  names: { flex: 1, gap: 2 },
});
