import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {
  Camera,
  type CameraVideoOutput,
  CommonResolutions,
  type Constraint,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { LocalFile } from '../types/files';
import type { LiveCameraProps } from '../types/media';

const TARGET_BIT_RATE = 2_000_000;
const CONSTRAINTS: Constraint[] = [{ fps: 30 }];

async function recordFile(
  videoOutput: CameraVideoOutput,
  durationMs: number,
): Promise<LocalFile> {
  // A recorder is single-use, and stops itself at maxDuration.
  const recorder = await videoOutput.createRecorder({
    maxDuration: durationMs / 1000,
  });
  const path = await new Promise<string>((resolve, reject) => {
    recorder.startRecording(resolve, reject).catch(reject);
  });
  return { path, mimeType: 'video/mp4' };
}

export function LiveCamera({
  ref,
  facing,
  isActive,
  style,
  onReady,
  onError,
}: LiveCameraProps) {
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: TARGET_BIT_RATE,
    enableAudio: true,
    fileType: 'mp4',
  });
  const [configuredFacing, setConfiguredFacing] = useState<string>();
  const [isRunning, setIsRunning] = useState(false);
  const canRecord = isActive && isRunning && configuredFacing === facing;

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (canRecord) {
      reportReady();
    }
  }, [canRecord]);

  useImperativeHandle(
    ref,
    () => ({
      recordSegment: durationMs => recordFile(videoOutput, durationMs),
    }),
    [videoOutput],
  );

  // iOS defaults to HEVC, and accepts a codec only once the output is connected.
  function selectCodec() {
    setConfiguredFacing(undefined);
    videoOutput
      .setOutputSettings({ codec: 'h264' })
      .then(() => setConfiguredFacing(facing), onError);
  }

  return (
    <Camera
      device={facing}
      isActive={isActive}
      outputs={[videoOutput]}
      constraints={CONSTRAINTS}
      // Segments are concatenated, so all need the same orientation and no mirror transform.
      orientationSource="interface"
      mirrorMode="off"
      resizeMode="cover"
      style={style}
      onConfigured={selectCodec}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={() => setIsRunning(false)}
      onInterruptionEnded={() => setIsRunning(true)}
      onError={onError}
    />
  );
}
