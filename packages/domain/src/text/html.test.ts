import { html, toMarkup } from './html.ts';

describe('html', () => {
  it('escapes text', () => {
    expect(toMarkup(html`<p>${`<b a="1" b='2'>&`}</p>`)).toBe(
      '<p>&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;</p>',
    );
  });

  it('embeds other templates and escapes the text beside them', () => {
    expect(toMarkup([html`<b>${'&'}</b>`, '<'])).toBe('<b>&amp;</b>&lt;');
  });

  it('renders 0 but nothing for false, null and undefined', () => {
    expect(toMarkup([0, false, null, undefined])).toBe('0');
  });
});
