import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { space } from '@/constants/theme';

interface Props {
  title: string;
  detail?: string;
  back?: boolean | (() => void);
  children: ReactNode;
}

export function AuthPage({ title, detail, back, children }: Props): ReactElement {
  return (
    <Screen back={back} width="narrow" centered>
      <View style={styles.brand}>
        <Wordmark size={20} />
      </View>
      <View style={styles.head}>
        <Text variant="title" center>
          {title}
        </Text>
        {!!detail && (
          <Text color="secondary" center>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: space.md },
  head: { gap: space.xs, marginBottom: space.sm },
});
