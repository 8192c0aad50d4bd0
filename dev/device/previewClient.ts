import axios from 'axios';

export interface PreviewConfig {
  apiUrl: string;
  photoNames: string[];
}

const previewServer = axios.create({ baseURL: '/preview' });

export async function fetchPreviewConfig(): Promise<PreviewConfig> {
  return (await previewServer.get<PreviewConfig>('/config')).data;
}

async function fetchBlob(path: string, params?: object): Promise<Blob> {
  return (await previewServer.get<Blob>(path, { params, responseType: 'blob' }))
    .data;
}

export function fetchPhoto(photoName: string): Promise<Blob> {
  return fetchBlob(`/photos/${photoName}`);
}

export function fetchVideo(
  photoName: string,
  range: { startSec: number; durationSec: number },
): Promise<Blob> {
  return fetchBlob(`/videos/${photoName}`, range);
}

export function fetchVoiceNote(durationSec: number): Promise<Blob> {
  return fetchBlob('/voice-note', { durationSec });
}
