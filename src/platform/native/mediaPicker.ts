import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { LocalFile } from '../types/files';
import type { MediaPicker } from '../types/media';
import { convertUriToPath } from './fileUris';

// The server stores at most 2048 pixels a side, so a larger upload gains nothing.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function getAsset(response: ImagePickerResponse): Asset | null {
  if (response.errorCode) {
    throw new Error(
      `The media picker failed with ${response.errorCode}: ${
        response.errorMessage ?? 'no message'
      }`,
    );
  }
  return response.assets?.[0] ?? null;
}

function convertToFile(asset: Asset, defaultMimeType: string): LocalFile {
  if (!asset.uri) {
    throw new Error('The media picker returned an asset without a uri');
  }
  // Android cannot upload a part without a type, and iOS labels JPEG as image/jpg.
  const mimeType = asset.type || defaultMimeType;
  return {
    path: convertUriToPath(asset.uri),
    mimeType: mimeType === 'image/jpg' ? 'image/jpeg' : mimeType,
  };
}

export const mediaPicker: MediaPicker = {
  async capturePhoto() {
    const asset = getAsset(await launchCamera(PHOTO_OPTIONS));
    return asset && convertToFile(asset, 'image/jpeg');
  },

  async captureVideo({ maxDurationSec }) {
    const asset = getAsset(
      await launchCamera({
        mediaType: 'video',
        durationLimit: maxDurationSec,
        // On Android every other value selects the lowest quality.
        videoQuality: 'high',
      }),
    );
    return (
      asset && {
        ...convertToFile(asset, 'video/mp4'),
        // Android reports 0 when it cannot read the duration.
        durationSec: asset.duration || null,
      }
    );
  },

  async pickLibraryPhoto() {
    const asset = getAsset(await launchImageLibrary(PHOTO_OPTIONS));
    return asset && convertToFile(asset, 'image/jpeg');
  },
};
