import { clsx } from 'clsx';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { useStack } from '@/shared/routes';
import { signOut, useMe } from '@/shared/session';
import { chooseTheme, THEME_CHOICES, useThemeChoice } from '@/shared/theme';
import { Card, confirm, Header, OfflineBanner, Screen, Segmented, Text, useLayout } from '@/shared/ui';
import { AvatarEditor } from './ui/AvatarEditor';
import { FilterSection } from './ui/FilterSection';
import { HelpPageRow } from './ui/HelpPageRow';
import { NoticeSection } from './ui/NoticeSection';
import { LinkRow, Section } from './ui/Section';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const me = useMe();
  const theme = useThemeChoice();
  const { compact } = useLayout();
  const column = clsx('gap-5', !compact && 'flex-1');

  async function askToSignOut() {
    const question = {
      title: t('preferences.signOutTitle'),
      message: t('preferences.signOutLine'),
      confirmLabel: t('preferences.signOut'),
    };
    if (await confirm(question)) await signOut();
  }

  return (
    <Screen scroll header={<Header title={t('common.settings')} />}>
      <OfflineBanner />
      <View className={clsx('gap-5 pb-3', !compact && 'flex-row')}>
        <View className={column}>
          <Card>
            <AvatarEditor>
              <Text variant="title">{me.username}</Text>
            </AvatarEditor>
          </Card>
          <NoticeSection />
          <Section title={t('preferences.theme')}>
            <Segmented
              label={t('preferences.theme')}
              value={theme}
              onChange={chooseTheme}
              options={THEME_CHOICES.map((value) => ({ value, label: t(`preferences.themes.${value}`) }))}
            />
          </Section>
        </View>
        <View className={column}>
          <FilterSection />
          <Section title={t('preferences.safety')}>
            <LinkRow
              icon="ban-outline"
              label={t('preferences.blocked')}
              onPress={() => stack.navigate('BlockedUsers')}
            />
            <LinkRow icon="mail-outline" label={t('preferences.support')} onPress={() => stack.navigate('Support')} />
            <HelpPageRow />
          </Section>
          <Section title={t('preferences.account')}>
            <LinkRow icon="log-out-outline" trailing={null} label={t('preferences.signOut')} onPress={askToSignOut} />
            <LinkRow
              danger
              icon="trash-outline"
              label={t('preferences.delete')}
              onPress={() => stack.navigate('DeleteAccount')}
            />
          </Section>
        </View>
      </View>
    </Screen>
  );
}
