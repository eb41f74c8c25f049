import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { Text, Wordmark } from '@/shared/ui';
import { deviceCountry } from './model/countries';
import { CodeStep } from './ui/CodeStep';
import { CountryList } from './ui/CountryList';
import { EntryPage } from './ui/EntryPage';
import { Logo } from './ui/Logo';
import { PhoneStep } from './ui/PhoneStep';

type Step = { at: 'phone' } | { at: 'country' } | { at: 'code'; phone: string };

export function WelcomeScreen() {
  const [step, setStep] = useState<Step>({ at: 'phone' });
  const [country, setCountry] = useState(deviceCountry);
  const [typed, setTyped] = useState('');

  useEffect(() => {
    if (Platform.OS !== 'android' || step.at === 'phone') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep({ at: 'phone' });
      return true;
    });
    return () => back.remove();
  }, [step.at]);

  if (step.at === 'country') {
    return (
      <CountryList
        chosen={country}
        onDone={(chosen) => {
          setCountry(chosen);
          setStep({ at: 'phone' });
        }}
      />
    );
  }

  return (
    <EntryPage hero={<Hero />}>
      {step.at === 'code' ? (
        <CodeStep phone={step.phone} onChangeNumber={() => setStep({ at: 'phone' })} />
      ) : (
        <PhoneStep
          country={country}
          typed={typed}
          onType={setTyped}
          onChooseCountry={() => setStep({ at: 'country' })}
          onSent={(phone) => setStep({ at: 'code', phone })}
        />
      )}
    </EntryPage>
  );
}

function Hero() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-2">
      <Logo size={104} />
      <View className="mt-3">
        <Wordmark variant="headlineLarge" />
      </View>
      <Text variant="title" className="text-center">
        {t('signIn.tagline')}
      </Text>
      <Text color="quiet" className="max-w-[300px] text-center">
        {t('signIn.pitch')}
      </Text>
    </View>
  );
}
