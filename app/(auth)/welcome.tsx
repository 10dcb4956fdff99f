import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceTile } from '@/components/account/choice-tile';
import { WelcomeHero } from '@/components/account/welcome-hero';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { SignUpRole } from '@/lib/account/sign-up';

const ROLE_CHOICES = [
  { role: 'student', icon: 'school' },
  { role: 'parent', icon: 'people' },
] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const [role, setRole] = useState<SignUpRole>('student');
  return (
    <Screen>
      <WelcomeHero role={role} />
      <View role="radiogroup" style={styles.roles}>
        {ROLE_CHOICES.map((choice) => (
          <ChoiceTile
            key={choice.role}
            title={t(`welcome.${choice.role}`)}
            icon={choice.role === role ? choice.icon : `${choice.icon}-outline`}
            selected={choice.role === role}
            onPress={() => setRole(choice.role)}
            style={styles.role}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('welcome.signUp')}
          onPress={() => router.navigate({ pathname: '/sign-up', params: { role } })}
        />
        <Button
          variant="plain"
          label={t('welcome.signIn')}
          onPress={() => router.navigate({ pathname: '/sign-in', params: { role } })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  roles: { flexDirection: 'row', gap: SPACING.md },
  role: { flex: 1 },
  buttons: { gap: SPACING.xs, marginTop: SPACING.xs },
});
