import { LEGAL_DOCUMENTS, type LegalDocumentName } from '@triada/domain/legal/documents';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useLocale } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { LEGAL_ICONS } from './legal-links';

function LegalScreen({ name }: { name: LegalDocumentName }): ReactNode {
  const { title, summary, listSections } = LEGAL_DOCUMENTS[name][useLocale()];
  const { operator } = usePorts();
  return (
    <Screen header={<Header title={title} />}>
      <Notice tone="money" icon={LEGAL_ICONS[name]} message={summary} />
      {listSections(operator).map(({ heading, paragraphs, links }) => (
        <Column key={heading} gap={8}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
          {links?.map(({ label, url }) => (
            <Button
              key={url}
              variant="secondary"
              icon={url.startsWith('mailto:') ? Mail : ExternalLink}
              label={label}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Column>
      ))}
    </Screen>
  );
}

export const PrivacyScreen = (): ReactNode => <LegalScreen name="privacy" />;
export const TermsScreen = (): ReactNode => <LegalScreen name="terms" />;
export const SourcesScreen = (): ReactNode => <LegalScreen name="sources" />;
export const SupportScreen = (): ReactNode => <LegalScreen name="support" />;
