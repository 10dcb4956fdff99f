import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/header';
import { useToast } from '@/components/ui/toast';
import { SIZES, SPACING } from '@/constants/theme';

/** The footer of a finished drill or quiz: the button to go on, as `children`, then "Terminer". */
export function ResultFooter({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('study');
  const { raiseToasts } = useToast();
  const [buttonHeight, setButtonHeight] = useState<number>(SIZES.control);
  // A toast clears one button only, and the points arrive in a toast as this footer appears.
  useFocusEffect(
    useCallback(() => raiseToasts(buttonHeight + SPACING.sm), [buttonHeight, raiseToasts]),
  );

  return (
    <>
      <View onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}>
        {children}
      </View>
      <Button label={t('finish')} onPress={navigateBack} />
    </>
  );
}
