import { SIGNATURE_SIZE } from '@tezgah/domain';
import { z } from 'zod';
import { t } from '../../../i18n';
import type { Point } from '../components/DrawingSurface';

/** A path with no `L` command is only taps, which draw nothing. */
export const signatureSchema = z.object({
  path: z.string().includes('L', { error: () => t('attachments.signature.required') }),
});

function clampCoordinate(value: number, max: number): number {
  return Math.round(Math.min(Math.max(value, 0), max));
}

/** `M` starts a stroke and `L` extends it. A point outside the pad is moved onto its edge. */
export function formatPathCommand(command: 'M' | 'L', { x, y }: Point): string {
  const { width, height } = SIGNATURE_SIZE;
  return `${command}${clampCoordinate(x, width)} ${clampCoordinate(y, height)}`;
}
