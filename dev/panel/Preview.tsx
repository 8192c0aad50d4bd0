import { useRef, useState } from 'react';

import { PHONE_SIZES, type PhoneSizeName } from '../device/phoneSizes';
import type { PreviewConfig } from '../device/previewClient';
import { AccountsCard } from './AccountsCard';
import { ActivityCard } from './ActivityCard';
import { CameraCard } from './CameraCard';
import { type ColorScheme, DeviceCard } from './DeviceCard';
import { LocationCard } from './LocationCard';
import { PermissionsCard } from './PermissionsCard';

export function Preview({ config }: { config: PreviewConfig }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<PhoneSizeName>('standard');
  const [colorScheme, setColorScheme] = useState<ColorScheme>(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );

  const getDevice = () => frameRef.current?.contentWindow?.device;
  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  // The frame's `prefers-color-scheme` follows the `color-scheme` that it inherits from here.
  return (
    <main className="preview" style={{ colorScheme }}>
      <iframe
        ref={frameRef}
        className={`phone ${sizeName}`}
        title="Hereabouts"
        src="/device.html"
        allow="autoplay"
        {...PHONE_SIZES[sizeName]}
      />
      <aside className="panel" aria-label="Device panel">
        <header>
          <h1>Hereabouts</h1>
          <p>Development preview · API at {config.apiUrl}</p>
        </header>
        <div className="cards">
          <AccountsCard apiUrl={config.apiUrl} onAccountChange={restartApp} />
          <LocationCard />
          <PermissionsCard />
          <DeviceCard
            colorScheme={colorScheme}
            sizeName={sizeName}
            onColorSchemeChange={setColorScheme}
            onSizeNameChange={setSizeName}
            onRestart={restartApp}
          />
          <CameraCard
            photoNames={config.photoNames}
            onChooseCapture={capture => getDevice()?.setNextCapture(capture)}
          />
          <ActivityCard
            onOpenLink={url => getDevice()?.openLink(url)}
            onPressNotification={url => getDevice()?.pressNotification(url)}
          />
        </div>
      </aside>
    </main>
  );
}
