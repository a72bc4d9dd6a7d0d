import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { IMAGE_ERRORS } from '../photos/endpoints';
import { MAX_PHOTO_BYTES } from '../photos/photo';
import { analyzePlateMethod } from './analyze-plate-method';
import { plateItemSchema } from './plate-items';

const BASE64_SIZE_FACTOR = 4 / 3;
const JSON_OVERHEAD_BYTES = 100;

/** Lists the foods in a JPEG, PNG or WebP image. The server doesn't store the image. */
export const analyzePlateEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/plates/analysis',
  maxBodyBytes: Math.ceil(MAX_PHOTO_BYTES * BASE64_SIZE_FACTOR) + JSON_OVERHEAD_BYTES,
  input: analyzePlateMethod.input,
  output: z.object({ items: z.array(plateItemSchema) }),
  errors: { ...IMAGE_ERRORS, ...analyzePlateMethod.errors },
});
