import { cleanLine, HOUR, LIMITS } from '@hereabouts/contract';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { BesideMap, MapFrame } from '@/shared/map';
import { Banner, FormField, Header, Screen, Text, useLayout } from '@/shared/ui';
import { outsideWarning, useRoomForm } from './model/use-room-form';
import { AccessSection } from './ui/AccessSection';
import { CenterField } from './ui/CenterField';
import { DraftMap } from './ui/DraftMap';
import { RadiusField } from './ui/RadiusField';
import { SubmitBar } from './ui/SubmitBar';
import { useReveal } from './ui/use-reveal';
import { VenueField } from './ui/VenueField';

const SectionTitle = ({ title, line }: { title: string; line?: string }) => (
  <View className="border-t border-border pt-4">
    <Text role="heading" aria-level={2} variant="title">
      {title}
    </Text>
    {line && (
      <Text variant="bodySmall" color="quiet">
        {line}
      </Text>
    )}
  </View>
);

export function CreateRoomScreen() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { scroller, content, mark, reveal } = useReveal();
  const state = useRoomForm(reveal);
  const { form } = state;

  return (
    <Screen testID="create-room" header={<Header title={t('createRoom.title')} />}>
      <BesideMap footer={<SubmitBar {...state} />} map={<DraftMap {...state} />}>
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false} className="w-full max-w-form gap-4 self-center px-4 py-3">
            <View ref={mark('name')} collapsable={false}>
              <FormField
                control={form.control}
                name="name"
                label={t('createRoom.name')}
                placeholder={t('createRoom.namePlaceholder')}
                max={LIMITS.roomName.max}
                clean={cleanLine}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('description')}
              />
            </View>
            <View ref={mark('description')} collapsable={false}>
              <FormField
                control={form.control}
                name="description"
                label={t('createRoom.description')}
                placeholder={t('createRoom.descriptionPlaceholder')}
                max={LIMITS.description.max}
                multiline
                style={{ minHeight: 88 }}
              />
            </View>
            <View ref={mark('venue')} collapsable={false}>
              <VenueField form={form} />
            </View>

            <SectionTitle title={t('createRoom.boundary')} line={t('createRoom.boundaryLine')} />
            <View ref={mark('center')} collapsable={false} className="gap-3">
              {!wide && state.me && (
                <MapFrame className="h-[280px]">
                  <DraftMap {...state} />
                </MapFrame>
              )}
              <CenterField {...state} />
            </View>
            <View ref={mark('radiusM')} collapsable={false}>
              <RadiusField form={form} radiusM={state.radiusM} />
            </View>
            {/* Below the controls that bring it, so that it moves none of them under a finger. */}
            {state.outside && <Banner tone="warning" text={t('createRoom.outside')} detail={outsideWarning()} />}

            <SectionTitle title={t('createRoom.access')} />
            <View ref={mark('password')} collapsable={false}>
              <AccessSection form={form} />
            </View>
            <Text variant="bodySmall" color="quiet">
              {t('createRoom.closes', { hours: LIMITS.closeAfterSilence / HOUR })}
            </Text>
          </View>
        </ScrollView>
      </BesideMap>
    </Screen>
  );
}
