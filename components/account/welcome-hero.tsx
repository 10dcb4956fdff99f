import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import logoImage from '@/assets/images/splash-icon.png';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Illustration } from '@/components/ui/illustration';
import { SPACING } from '@/constants/theme';
import { getRoleTone } from '@/lib/account/role-tone';
import type { SignUpRole } from '@/lib/account/sign-up';

const SHORT_WINDOW_HEIGHT = 720;
const ILLUSTRATION_WIDTHS = { short: 168, tall: 264 };

/** The name of the app, and what it does for `role`. */
export function WelcomeHero({ role }: { role: SignUpRole }): ReactElement {
  const { t } = useTranslation('account');
  const { height } = useWindowDimensions();
  const context = getRoleTone(role);
  return (
    <>
      <View style={styles.brand}>
        <Image source={logoImage} style={styles.logo} />
        <AppText variant="hero" color="primary">
          {t('welcome.appName')}
        </AppText>
      </View>
      <View style={styles.pitch}>
        <View aria-hidden style={styles.picture}>
          <Illustration
            name={role === 'student' ? 'scan' : 'progress'}
            width={ILLUSTRATION_WIDTHS[height < SHORT_WINDOW_HEIGHT ? 'short' : 'tall']}
          />
          <Card style={styles.benefit}>
            <IconTile icon={role === 'student' ? 'flash' : 'flag'} tone="ochre" size={30} />
            <AppText variant="supportingStrong" maxFontSizeMultiplier={1.3}>
              {t('welcome.benefit', { context })}
            </AppText>
          </Card>
        </View>
        <AppText role="heading" variant="title" align="center">
          {t('welcome.title', { context })}
        </AppText>
        <AppText color="muted" align="center">
          {t('welcome.message', { context })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.lg,
  },
  logo: { width: 40, height: 40 },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  picture: { alignItems: 'center', marginBottom: SPACING.md },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
