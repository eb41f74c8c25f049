import { useTranslation } from '../i18n';
import { Text, type TextProps } from './Text';

export function Wordmark({ variant = 'titleLarge' }: Pick<TextProps, 'variant'>) {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={{ letterSpacing: -0.6 }}
    >
      {t('common.wordmarkStart')}
      <Text variant={variant} color="actionText" maxFontSizeMultiplier={1.3}>
        {t('common.wordmarkEnd')}
      </Text>
    </Text>
  );
}
