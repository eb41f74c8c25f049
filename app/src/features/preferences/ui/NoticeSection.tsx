import { noticePrefsSchema, type NoticeCategory } from '@hereabouts/contract';
import { useTranslation } from '@/shared/i18n';
import { Card, QueryState, SwitchRow, type Glyph } from '@/shared/ui';
import { useNoticePrefs } from '../api/use-notice-prefs';
import { Section } from './Section';

export const NOTICE_ICONS: Record<NoticeCategory, Glyph> = {
  newMessage: 'chatbubble-outline',
  joinLeave: 'people-outline',
  nearbyRoom: 'location-outline',
  achievement: 'ribbon-outline',
  moderation: 'shield-outline',
};

export function NoticeSection() {
  const { t } = useTranslation();
  const { query, change, saveError } = useNoticePrefs();
  return (
    <Section title={t('preferences.notifications')} saveError={saveError}>
      <Card padded={false} className="min-h-[270px] px-3.5 py-1">
        <QueryState query={query}>
          {(prefs) =>
            noticePrefsSchema
              .keyof()
              .options.map((category) => (
                <SwitchRow
                  key={category}
                  icon={NOTICE_ICONS[category]}
                  label={t(`preferences.notices.${category}.label`)}
                  hint={t(`preferences.notices.${category}.hint`)}
                  value={prefs[category]}
                  onChange={(on) => change({ [category]: on })}
                />
              ))
          }
        </QueryState>
      </Card>
    </Section>
  );
}
