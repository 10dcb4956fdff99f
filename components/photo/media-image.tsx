import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { createThemedStyles } from '@/contexts/theme-context';

type MediaImageProps = Pick<ImageProps, 'contentFit' | 'onLoad'> & {
  /** One of the server's media URLs. */
  url: string;
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** An uploaded image, read with the account's token. It stays off the disk cache, which accounts share. */
export function MediaImage({ url, label, style, ...imageProps }: MediaImageProps): ReactElement {
  const { t } = useTranslation('photo');
  const { api } = useAccount();
  const styles = useStyles();
  const source = useMemo(() => api.getMediaSource(url), [api, url]);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUrl === url ? (
        <>
          <Icon name="image-outline" size={24} color="muted" />
          <AppText variant="supporting" color="muted" align="center">
            {t('unavailable')}
          </AppText>
        </>
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          cachePolicy="memory"
          transition={DURATIONS_MS.fast}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      overflow: 'hidden',
      borderRadius: RADII.tile,
      backgroundColor: colors.tint,
    },
  }),
);
