import { useEffect, useState, type ReactNode } from 'react';
import { listShares, SHARE_EVENT } from '../stand-ins/share';

const VISIBLE_SHARE_COUNT = 3;

export function ShareSection(): ReactNode {
  const [shares, setShares] = useState(listShares);
  useEffect(() => {
    const refreshShares = (): void => setShares(listShares());
    addEventListener(SHARE_EVENT, refreshShares);
    return () => removeEventListener(SHARE_EVENT, refreshShares);
  }, []);

  return (
    <section>
      <h3>Shared ({shares.length})</h3>
      {shares.slice(0, VISIBLE_SHARE_COUNT).map(({ phone, fileName, text }, index) => (
        <p key={shares.length - index}>
          <b>{phone ? `WhatsApp ${phone}` : (fileName ?? 'Share sheet')}</b> {text}
        </p>
      ))}
    </section>
  );
}
