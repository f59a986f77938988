import { html, type Html } from '@tezgah/domain';
import type { StepView, TrackingView } from './trackingPage.view.js';
import { TRACKING_STYLES } from './trackingStyles.js';

function renderLayout(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="tr">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        ${TRACKING_STYLES}
      </head>
      <body>
        ${content}
      </body>
    </html>`;
}

function renderStep({ label, state, time }: StepView): Html {
  return html`<li class="${state}" aria-current="${state === 'current' ? 'step' : 'false'}">
    <span>${label}</span><small>${time}</small>
  </li>`;
}

function renderFigures(figures: TrackingView['figures']): Html {
  const cards = figures.map(
    ({ label, value }) =>
      html`<div class="card">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${cards}</dl>`;
}

export function renderOrderPage(view: TrackingView): Html {
  const { shop, deviceName, code, status, figures, steps } = view;
  return renderLayout(
    `${shop.name} · Cihaz takibi`,
    html`<main class="${status.tone}">
      <header>
        <small>Cihaz takibi</small>
        <p class="shop">${shop.name}</p>
      </header>
      <section class="card">
        <p class="device"><span>${deviceName}</span><span class="code">${code}</span></p>
        <h1>${status.label}</h1>
        <p>${status.message}</p>
        <ol>
          ${steps.map(renderStep)}
        </ol>
      </section>
      ${figures.length > 0 && renderFigures(figures)}
      ${shop.phone && html`<a href="tel:${shop.phone}">Servisi ara</a>`}
      <address>${shop.address}</address>
    </main>`,
  );
}

function renderNoticePage(title: string, message: string): Html {
  return renderLayout(
    title,
    html`<main class="accent">
      <section class="card notice">
        <small>Cihaz takibi</small>
        <h1>${title}</h1>
        <p>${message}</p>
      </section>
    </main>`,
  );
}

export function renderNotFoundPage(): Html {
  return renderNoticePage(
    'Kaydınızı henüz göremiyoruz',
    'Cihazınızı yeni bıraktıysanız kaydınız birazdan burada olur. Lütfen daha sonra tekrar deneyin veya fişinizdeki numaradan servisi arayın.',
  );
}

export function renderRateLimitPage(): Html {
  return renderNoticePage(
    'Lütfen biraz bekleyin',
    'Bu sayfa kısa sürede çok kez açıldı. Bir dakika sonra tekrar deneyin.',
  );
}
