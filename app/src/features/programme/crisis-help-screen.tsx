import { countrySchema, type Country } from '@triada/domain/profile/country';
import { CRISIS_LINES, EMERGENCY_NUMBER } from '@triada/domain/programme/crisis-lines';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useLocale, useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { useProfile } from '../profile/profile-context';
import { crisisStrings } from './crisis-strings';

const CONTACT_METHODS = {
  call: { scheme: 'tel', icon: Phone },
  text: { scheme: 'sms', icon: MessageCircle },
};

function ContactButton({
  method,
  number,
}: {
  method: keyof typeof CONTACT_METHODS;
  number: string;
}): ReactNode {
  const t = useStrings(crisisStrings);
  const { scheme, icon } = CONTACT_METHODS[method];

  function openPhoneApp(): Promise<unknown> {
    // openURL rejects on a device that can't make calls.
    return Linking.openURL(`${scheme}:${number.replaceAll(' ', '')}`).catch(() =>
      showToast({ message: t('dialManually', { number }) }),
    );
  }

  return <Button variant="secondary" icon={icon} label={t(method, { number })} onPress={openPhoneApp} />;
}

function CrisisLineCard({ country, tone }: { country: Country; tone?: Tone }): ReactNode {
  const t = useStrings(crisisStrings);
  const locale = useLocale();
  const { name, number, acceptsText } = CRISIS_LINES[country];
  return (
    <Card tone={tone}>
      <Text variant="caption" color={tone}>
        {t(`country.${country}`)}
      </Text>
      <Text variant="subheading">{name[locale]}</Text>
      <Text>{t(`detail.${country}`)}</Text>
      <ContactButton method="call" number={number} />
      {acceptsText && <ContactButton method="text" number={number} />}
    </Card>
  );
}

/** Lists the user's country first, and the other one too, because users travel between them. */
export function CrisisHelpScreen(): ReactNode {
  const t = useStrings(crisisStrings);
  const homeCountry = useProfile().country;
  const otherCountries = countrySchema.options.filter((country) => country !== homeCountry);

  return (
    <Screen header={<Header title={t('title')} />}>
      <Text role="heading" variant="title">
        {t('heading')}
      </Text>
      <Text>{t('introduction')}</Text>
      <CrisisLineCard country={homeCountry} tone="mind" />
      <Card tone="danger">
        <Text>{t('emergency')}</Text>
        <ContactButton method="call" number={EMERGENCY_NUMBER} />
      </Card>
      {otherCountries.map((country) => (
        <CrisisLineCard key={country} country={country} />
      ))}
      <Text variant="caption" align="center">
        {t('limit')}
      </Text>
    </Screen>
  );
}
