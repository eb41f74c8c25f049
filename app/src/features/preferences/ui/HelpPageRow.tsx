import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { serverUrl, useHostSettings } from '@/shared/api';
import { errorText, useTranslation } from '@/shared/i18n';
import { toast } from '@/shared/ui';
import { LinkRow } from './Section';

/** The in-app browser takes only web pages, and a host may give an address such as `mailto:`. */
const openLink = (url: string) =>
  (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url)).catch((error: unknown) =>
    toast(errorText(error)),
  );

export function HelpPageRow() {
  const { t } = useTranslation();
  const url = useHostSettings().data?.supportUrl;
  if (!url) return null;
  return (
    <LinkRow
      icon="help-circle-outline"
      trailing="open-outline"
      label={t('preferences.helpPage')}
      onPress={() => openLink(serverUrl(url))}
    />
  );
}
