import { useState, type CSSProperties, type ReactNode } from 'react';
import { CameraSection } from './camera-section';
import { HealthSection } from './health-section';
import { MailSection } from './mail-section';
import { NotificationsSection } from './notifications-section';
import { ShareSection } from './share-section';
import { StoreSection } from './store-section';

const HANDLE_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  right: 0,
  zIndex: 10_001,
  padding: '0 8px',
  border: 0,
  borderBottomLeftRadius: 6,
  background: '#444',
  color: 'white',
  font: '10px/12px monospace',
  cursor: 'pointer',
};

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '0 0 0 auto',
  zIndex: 10_000,
  width: 280,
  padding: 16,
  overflowY: 'auto',
  background: '#222',
  color: 'white',
  font: '13px system-ui',
};

/** Controls for the stand-ins. Not part of the product, so it uses plain DOM elements. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(window.innerWidth >= 1120);
  return (
    <aside aria-label="Development panel">
      <button style={HANDLE_STYLE} aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        dev
      </button>
      {isOpen && (
        <div style={PANEL_STYLE}>
          <MailSection />
          <NotificationsSection />
          <StoreSection />
          <ShareSection />
          <CameraSection />
          <HealthSection />
        </div>
      )}
    </aside>
  );
}
