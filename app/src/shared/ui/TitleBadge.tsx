import type { Title, Tone } from '@hereabouts/contract';
import { useTranslation } from '../i18n';
import { Badge } from './Badge';
import type { Glyph } from './Icon';

const TITLE_LOOKS: Record<Title, { tone: Tone; icon: Glyph }> = {
  'World Champion': { tone: 'warning', icon: 'trophy' },
  Elite: { tone: 'info', icon: 'star' },
  Contender: { tone: 'neutral', icon: 'ribbon' },
};

export function TitleBadge({ title }: { title: Title }) {
  const { t } = useTranslation();
  return <Badge {...TITLE_LOOKS[title]} label={t(`people.titles.${title}`)} />;
}
