import { parseEnvironment } from '@triada/server/config';
import { z } from 'zod';
import { buildAiServer } from './ai-server';
import { createLocalAiService } from './local-ai-service';
import { loadClassifier } from './plates/model/classifier';
import { startPlateAnalyzer } from './plates/plate-analyzer';

const settingsSchema = z.object({ AI_PORT: z.coerce.number().int().min(0).max(65_535).default(3100) });
const { AI_PORT } = parseEnvironment(settingsSchema, process.env);

const aiService = createLocalAiService(startPlateAnalyzer(loadClassifier));
// Loopback only, because the service has no authentication.
const url = await buildAiServer(aiService).listen({ host: '127.0.0.1', port: AI_PORT });
console.log(`The local AI service is running. Start the server with AI_URL=${url}`);
