import { DraftUploader } from '../../drafts/DraftUploader';
import type { Area } from '../Area';

export const createArea: Area = { services: <DraftUploader /> };
