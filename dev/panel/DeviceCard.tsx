import { updateDeviceState, useDeviceStore } from '../device/deviceStore';
import type { PhoneSizeName } from '../device/phoneSizes';
import { Card } from './Card';
import { Choice } from './Choice';

export type ColorScheme = 'light' | 'dark';

interface DeviceCardProps {
  colorScheme: ColorScheme;
  sizeName: PhoneSizeName;
  onColorSchemeChange: (colorScheme: ColorScheme) => void;
  onSizeNameChange: (sizeName: PhoneSizeName) => void;
  onRestart: () => void;
}

export function DeviceCard({
  colorScheme,
  sizeName,
  onColorSchemeChange,
  onSizeNameChange,
  onRestart,
}: DeviceCardProps) {
  const { isOffline, textScale } = useDeviceStore();

  return (
    <Card title="Phone">
      <Choice
        label="Network"
        value={isOffline}
        options={{ Online: false, Offline: true }}
        onChange={value => updateDeviceState({ isOffline: value })}
      />
      <Choice<ColorScheme>
        label="Appearance"
        value={colorScheme}
        options={{ Light: 'light', Dark: 'dark' }}
        onChange={onColorSchemeChange}
      />
      <Choice<PhoneSizeName>
        label="Size"
        value={sizeName}
        options={{ Small: 'small', Standard: 'standard', Large: 'large' }}
        onChange={onSizeNameChange}
      />
      <Choice
        label="Text"
        value={textScale}
        options={{ '100%': 1, '135%': 1.35, '200%': 2 }}
        onChange={value => updateDeviceState({ textScale: value })}
      />
      <button onClick={onRestart}>Restart the app</button>
    </Card>
  );
}
