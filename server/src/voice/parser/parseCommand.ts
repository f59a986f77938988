import type { ParsedCommandDto, TextRequestDto } from '../voice.dto.js';

export function parseCommand({ text }: TextRequestDto): ParsedCommandDto {
  return { transcript: text, intent: 'unknown', fields: {} };
}
