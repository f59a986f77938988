import { z } from 'zod';

export const voiceVariables = { SPEECH_URL: z.url({ protocol: /^https?$/ }).optional() };
