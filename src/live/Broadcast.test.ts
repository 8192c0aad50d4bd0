import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { FakeSegmentRecorder } from '../../dev/fakes/FakeLiveCamera';
import { buildStream } from '../../test/liveBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../test/mockApi';
import { Broadcast } from './Broadcast';
import { RECORDING_RETRY_DELAY_MS } from './SegmentRecorder';
import { UPLOAD_RETRY_DELAY_MS } from './SegmentUploader';

const SEGMENTS_ROUTE = '/live/{id}/segments';

jest.useFakeTimers();

function startBroadcast(fileSystem = new FakeFileSystem()) {
  const camera = new FakeSegmentRecorder(fileSystem);
  const broadcast = new Broadcast({
    stream: buildStream({ id: 'stream' }),
    fileSystem,
    recordFile: () => camera.recordSegment(2000),
  });
  broadcast.recorder.resume();

  async function recordSegments(count: number, intervalMs = 2000) {
    for (let index = 0; index < count; index++) {
      await jest.advanceTimersByTimeAsync(intervalMs);
      camera.finishSegment();
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  const getState = broadcast.store.getState;
  return { broadcast, camera, fileSystem, getState, recordSegments };
}

function listFieldValues(requests: { body: unknown }[], name: string) {
  return requests.map(({ body }) => (body as FormData).get(name));
}

describe('uploading', () => {
  it('numbers the segments in order', async () => {
    const requests = mockApi('post', SEGMENTS_ROUTE);
    await startBroadcast().recordSegments(3);
    expect(listFieldValues(requests, 'sequenceNumber')).toEqual([
      '0',
      '1',
      '2',
    ]);
  });

  it("reports each segment's interval, gap included", async () => {
    const requests = mockApi('post', SEGMENTS_ROUTE);
    await startBroadcast().recordSegments(2, 2300);
    expect(listFieldValues(requests, 'segmentIntervalMs')).toEqual([
      '2300',
      '2300',
    ]);
  });

  it('sends one segment at a time, and buffers the others on disk', async () => {
    const requests = mockPendingApi('post', SEGMENTS_ROUTE);
    const { fileSystem, recordSegments } = startBroadcast();
    await recordSegments(3);
    expect(requests).toHaveLength(1);
    expect(fileSystem.filePaths).toHaveLength(3);
  });

  it('deletes each file after its upload', async () => {
    mockApi('post', SEGMENTS_ROUTE);
    const { fileSystem, recordSegments } = startBroadcast();
    await recordSegments(2);
    expect(fileSystem.filePaths).toEqual([]);
  });

  it('deletes the files that a crash left behind', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.writeFile('/cache/live/earlier-7.mp4');
    startBroadcast(fileSystem);
    await jest.advanceTimersByTimeAsync(0);
    expect(fileSystem.filePaths).toEqual([]);
  });

  it('loses nothing in an outage of 20 s', async () => {
    mockApiError('post', SEGMENTS_ROUTE, 'network');
    await startBroadcast().recordSegments(10);
    const requests = mockApi('post', SEGMENTS_ROUTE);
    await jest.advanceTimersByTimeAsync(UPLOAD_RETRY_DELAY_MS);
    expect(listFieldValues(requests, 'file')).toEqual(
      Array.from(
        { length: 10 },
        (_, index) => `/cache/live/stream-${index}.mp4`,
      ),
    );
  });

  it('stops and deletes its files after an outage of over 30 s', async () => {
    mockApiError('post', SEGMENTS_ROUTE, 'network');
    const { fileSystem, getState, recordSegments } = startBroadcast();
    await recordSegments(16);
    expect(getState().phase).toBe('stopped');
    expect(fileSystem.filePaths).toEqual([]);
  });

  it('gives the number of a refused segment to the next one', async () => {
    mockApiError('post', SEGMENTS_ROUTE, 'segment_corrupt');
    const { recordSegments } = startBroadcast();
    await recordSegments(1);
    const requests = mockApi('post', SEGMENTS_ROUTE);
    await recordSegments(1);
    expect(listFieldValues(requests, 'sequenceNumber')).toEqual(['0']);
  });

  it('stops when the server has ended the stream', async () => {
    mockApiError('post', SEGMENTS_ROUTE, 'stream_ended', 409);
    const { getState, recordSegments } = startBroadcast();
    await recordSegments(1);
    expect(getState().phase).toBe('stopped');
  });
});

describe('recording', () => {
  beforeEach(() => {
    mockApi('post', SEGMENTS_ROUTE);
  });

  it('flips only after the current segment', async () => {
    const { broadcast, getState, recordSegments } = startBroadcast();
    broadcast.recorder.requestFlip();
    expect(getState().facing).toBe('back');
    await recordSegments(1);
    expect(getState().facing).toBe('front');
  });

  it('waits for the other camera after a flip', async () => {
    const { broadcast, camera, recordSegments } = startBroadcast();
    broadcast.recorder.requestFlip();
    await recordSegments(1);
    expect(camera.isRecording).toBe(false);
    broadcast.recorder.resume();
    expect(camera.isRecording).toBe(true);
  });

  it('adds a pause to the interval of the next segment', async () => {
    const requests = mockApi('post', SEGMENTS_ROUTE);
    const { broadcast, recordSegments } = startBroadcast();
    broadcast.recorder.pause();
    await recordSegments(1);
    await jest.advanceTimersByTimeAsync(10_000);
    broadcast.recorder.resume();
    await recordSegments(1);
    expect(listFieldValues(requests, 'segmentIntervalMs')[1]).toBe('12000');
  });

  it('tries again after a failed recording', async () => {
    const { camera } = startBroadcast();
    camera.failSegment(new Error('The session was interrupted'));
    await jest.advanceTimersByTimeAsync(RECORDING_RETRY_DELAY_MS);
    expect(camera.isRecording).toBe(true);
  });
});

describe('finish', () => {
  it('waits for the current recording and the buffered segments', async () => {
    mockApiError('post', SEGMENTS_ROUTE, 'network');
    const { broadcast, getState, recordSegments } = startBroadcast();
    await recordSegments(1);
    void broadcast.finish();
    await recordSegments(1);
    expect(getState().phase).toBe('finishing');

    const requests = mockApi('post', SEGMENTS_ROUTE);
    await jest.advanceTimersByTimeAsync(UPLOAD_RETRY_DELAY_MS);
    expect(requests).toHaveLength(2);
    expect(getState().phase).toBe('stopped');
  });
});

describe('abort', () => {
  it('deletes the recording in progress without uploading it', async () => {
    const requests = mockApi('post', SEGMENTS_ROUTE);
    const { broadcast, fileSystem, recordSegments } = startBroadcast();
    broadcast.abort();
    await recordSegments(1);
    expect(requests).toEqual([]);
    expect(fileSystem.filePaths).toEqual([]);
  });
});
