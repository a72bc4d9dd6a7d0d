import { buildPreview } from './build-preview';

await buildPreview();
