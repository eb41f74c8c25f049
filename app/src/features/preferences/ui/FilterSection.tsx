import { filterLevelSchema, LIMITS, type FilterLevel } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { updateMe, useMe } from '@/shared/session';
import { Segmented, Text } from '@/shared/ui';
import { Section } from './Section';

export function FilterSection() {
  const { t } = useTranslation();
  const me = useMe();
  const save = useMutation({
    scope: { id: 'filterLevel' },
    mutationFn: (filterLevel: FilterLevel) => call('updateMe', { body: { filterLevel } }),
    onSuccess: updateMe,
  });
  const level = save.isPending ? save.variables : me.filterLevel;

  return (
    <Section title={t('preferences.filter')} saveError={save.error}>
      <Segmented
        label={t('preferences.filter')}
        value={level}
        onChange={(next) => save.mutate(next)}
        options={filterLevelSchema.options.map((value) => ({
          value,
          label: t(`preferences.filters.${value}`),
          disabled: !me.adult && value !== 'strict',
        }))}
      />
      <Text variant="bodySmall" color="quiet" className="px-1">
        {t(`preferences.filterHints.${level}`, { reports: LIMITS.reportsToHide })}
        {!me.adult && ` ${t('preferences.filterForced')}`}
      </Text>
    </Section>
  );
}
