import { html, SIGNATURE_SIZE, SIGNATURE_STROKE_WIDTH, type Html } from '@tezgah/domain';

export function renderSignature(path: string): Html {
  return html`<svg viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
    <path
      d="${path}"
      fill="none"
      stroke="#000"
      stroke-width="${SIGNATURE_STROKE_WIDTH}"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}
