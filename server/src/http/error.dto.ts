import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string().describe('A stable code that the phone words in the user’s language.'),
    message: z.string().describe('A technical description for developers.'),
  })
  .meta({ id: 'Error' });

export type ErrorDto = z.infer<typeof errorSchema>;
