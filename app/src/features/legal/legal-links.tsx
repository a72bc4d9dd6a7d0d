import { getLegalPath, LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS } from '@triada/domain/legal/documents';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

export const LEGAL_ICONS = { privacy: ShieldCheck, terms: FileText, sources: BookOpen, support: LifeBuoy };

/** The privacy notice and the terms, for a screen on which the user agrees to something. */
export function LegalLinks(): ReactNode {
  const locale = useLocale();
  return (
    <Row wrap gap={0} justify="center" style={{ columnGap: 24 }}>
      {(['privacy', 'terms'] as const).map((name) => (
        <Button
          key={name}
          variant="text"
          color="money"
          label={LEGAL_DOCUMENTS[name][locale].title}
          onPress={() => router.navigate(getLegalPath(name))}
        />
      ))}
    </Row>
  );
}

export function LegalList(): ReactNode {
  const locale = useLocale();
  return (
    <ListCard>
      {LEGAL_DOCUMENT_NAMES.map((name) => (
        <ListRow
          key={name}
          leading={<Icon icon={LEGAL_ICONS[name]} />}
          title={LEGAL_DOCUMENTS[name][locale].title}
          onPress={() => router.navigate(getLegalPath(name))}
        />
      ))}
    </ListCard>
  );
}
