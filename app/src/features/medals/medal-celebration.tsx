import { listEarnedCodes, type MedalCode } from '@triada/domain/medals/medals';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '../../sync/session-context';
import { MedalBanner } from './medal-banner';
import { useMedals } from './use-medals';

const CELEBRATED_CODES_KEY = 'celebratedMedalCodes';

function CelebrationQueue({ earnedCodes }: { earnedCodes: MedalCode[] }): ReactNode {
  const { keyValues } = useSession();
  // The medals that arrive with a device's first pull were earned elsewhere, and are not celebrated again.
  const [celebratedCodes, setCelebratedCodes] = useState(
    () => keyValues.getEntry<MedalCode[]>(CELEBRATED_CODES_KEY).get() ?? earnedCodes,
  );
  const code = earnedCodes.find((earnedCode) => !celebratedCodes.includes(earnedCode));

  // Stored when the banner appears, so that closing the app during it doesn't repeat it.
  useEffect(() => {
    void keyValues.getEntry(CELEBRATED_CODES_KEY).set(code ? [...celebratedCodes, code] : celebratedCodes);
  }, [keyValues, celebratedCodes, code]);

  if (!code) return null;
  return (
    <MedalBanner key={code} code={code} onClose={() => setCelebratedCodes([...celebratedCodes, code])} />
  );
}

/** Announces each new medal once, one at a time, over whichever screen is open. */
export function MedalCelebration(): ReactNode {
  const medals = useMedals();
  return medals && <CelebrationQueue earnedCodes={listEarnedCodes(medals)} />;
}
