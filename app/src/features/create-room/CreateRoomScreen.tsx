import { cleanLine, HOUR, LIMITS } from '@hereabouts/contract';
import { ScrollView, View } from 'react-native';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { failureText } from '@/shared/rooms';
import { Banner, Button, FormField, Header, Screen, Text, useLayout } from '@/shared/ui';
import { useRoomForm } from './model/use-room-form';
import { AccessSection } from './ui/AccessSection';
import { CenterField } from './ui/CenterField';
import { DraftMap } from './ui/DraftMap';
import { RadiusField } from './ui/RadiusField';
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
  const { form, failure } = state;

  return (
    <Screen testID="create-room" header={<Header title={t('createRoom.title')} />}>
      <View className="flex-1 flex-row">
        <View className={wide ? 'w-[480px]' : 'flex-1'}>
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
                />
              </View>
              <View ref={mark('venue')} collapsable={false}>
                <VenueField form={form} />
              </View>

              <SectionTitle title={t('createRoom.boundary')} line={t('createRoom.boundaryLine')} />
              <View ref={mark('center')} collapsable={false} className="gap-3">
                <CenterField {...state} />
                {!wide && <DraftMap {...state} className="h-[280px] rounded-lg border" />}
              </View>
              <View ref={mark('radiusM')} collapsable={false} className="-mt-2">
                <RadiusField form={form} radiusM={state.radiusM} />
              </View>

              <SectionTitle title={t('createRoom.access')} />
              <View ref={mark('password')} collapsable={false}>
                <AccessSection form={form} />
              </View>
              <Text variant="bodySmall" color="quiet">
                {t('createRoom.closes', { hours: LIMITS.closeAfterSilence / HOUR })}
              </Text>
            </View>
          </ScrollView>
          <View className="border-t border-border">
            <View className="w-full max-w-form gap-2 self-center px-4 py-3">
              {failure && (
                <Banner
                  tone="error"
                  text={
                    failedWith(failure, 'limit_reached')
                      ? t('createRoom.tooMany', { count: LIMITS.openRoomsPerCreator })
                      : failureText(failure)
                  }
                />
              )}
              <Button size="large" label={t('createRoom.submit')} busy={state.busy} onPress={state.submit} />
            </View>
          </View>
        </View>
        {wide && <DraftMap {...state} className="flex-1 border-l" />}
      </View>
    </Screen>
  );
}
