import { expect, it } from 'vitest';
import { createPrompt } from './prompt.js';

it('drops the last names when they do not all fit', () => {
  const prompt = createPrompt('tr', ['A'.repeat(200), 'B'.repeat(200)]);

  expect(prompt).toMatch(/^A{200}, İş emri/);
});
