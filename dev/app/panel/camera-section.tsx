import type { ReactNode } from 'react';
import { isCameraDenied, setCameraDenied } from '../stand-ins/photo-picker';

export function CameraSection(): ReactNode {
  return (
    <section>
      <h3>Camera</h3>
      <label>
        <input
          type="checkbox"
          defaultChecked={isCameraDenied()}
          onChange={(event) => setCameraDenied(event.target.checked)}
        />
        Deny the camera permission
      </label>
    </section>
  );
}
