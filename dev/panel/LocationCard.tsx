import type { Coordinate } from '../../src/utils/geoTypes';
import { updateDeviceState, useDeviceStore } from '../device/deviceStore';
import { DEFAULT_ACCURACY_M, DEFAULT_POSITION } from '../fakes/FakeGeolocation';
import { Card } from './Card';
import { Choice } from './Choice';
import { TextForm } from './TextForm';

const POSITION_PRESETS: Record<string, Coordinate> = {
  'Haight-Ashbury': DEFAULT_POSITION,
  'Golden Gate Park': { lat: 37.7694, lng: -122.459 },
  'Alamo Square': { lat: 37.7764, lng: -122.4346 },
  'The Castro': { lat: 37.7609, lng: -122.435 },
  Tokyo: { lat: 35.6595, lng: 139.7005 },
  'Ely, Nevada (no posts)': { lat: 39.2474, lng: -114.8886 },
};

function moveToTypedPosition(text: string): string | undefined {
  const [lat = NaN, lng = NaN] = text.split(/[\s,]+/).map(Number);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    return 'Enter a latitude from -90 to 90, then a longitude from -180 to 180.';
  }
  updateDeviceState({ position: { lat, lng } });
  return undefined;
}

export function LocationCard() {
  const { position, accuracyM, hasGpsSignal } = useDeviceStore();

  return (
    <Card title="GPS">
      <div className="chips">
        {Object.entries(POSITION_PRESETS).map(([name, preset]) => (
          <button
            key={name}
            aria-pressed={
              preset.lat === position.lat && preset.lng === position.lng
            }
            onClick={() => updateDeviceState({ position: preset })}
          >
            {name}
          </button>
        ))}
      </div>
      <TextForm
        label="Latitude and longitude"
        placeholder={`${position.lat}, ${position.lng}`}
        actionLabel="Move"
        onSubmit={moveToTypedPosition}
      />
      <Choice
        label="Accuracy"
        value={accuracyM}
        options={{
          [`${DEFAULT_ACCURACY_M} m`]: DEFAULT_ACCURACY_M,
          '100 m': 100,
          '300 m': 300,
        }}
        onChange={value => updateDeviceState({ accuracyM: value })}
      />
      <Choice
        label="Signal"
        value={hasGpsSignal}
        options={{ Good: true, None: false }}
        onChange={value => updateDeviceState({ hasGpsSignal: value })}
      />
    </Card>
  );
}
