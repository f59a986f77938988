import { html, type Html } from '@tezgah/domain';
import { create } from 'qrcode';

/** The blank border, in modules, that ISO/IEC 18004 requires. */
const QUIET_ZONE = 4;

/** Renders `text` as an inline SVG QR code. `create` needs no canvas, stream or `Buffer`. */
export function renderQrCode(text: string): Html {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const width = size + 2 * QUIET_ZONE;
  return html`<svg
    class="qr-code"
    viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${width} ${width}"
    shape-rendering="crispEdges"
  >
    <path d="${squares}" />
  </svg>`;
}
