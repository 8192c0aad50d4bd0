import type { NextCapture } from '../device/DeviceControls';
import { updateDeviceState, useDeviceStore } from '../device/deviceStore';
import { Card } from './Card';

interface CameraCardProps {
  photoNames: string[];
  onChooseCapture: (capture: NextCapture) => void;
}

export function CameraCard({ photoNames, onChooseCapture }: CameraCardProps) {
  const selectedPhotoName = useDeviceStore(state => state.photoName);

  async function chooseFile(file: File | undefined) {
    if (file) {
      onChooseCapture({
        bytes: new Uint8Array(await file.arrayBuffer()),
        mimeType: file.type,
      });
    }
  }

  return (
    <Card title="Camera">
      <div className="photos">
        {photoNames.map(photoName => (
          <button
            key={photoName}
            aria-pressed={photoName === selectedPhotoName}
            onClick={() => updateDeviceState({ photoName })}
          >
            <img
              src={`/preview/photos/${photoName}`}
              alt={photoName}
              loading="lazy"
            />
          </button>
        ))}
      </div>
      <label>
        <p>Or use your own file for the next capture</p>
        <input
          type="file"
          onChange={event => void chooseFile(event.target.files?.[0])}
        />
      </label>
    </Card>
  );
}
