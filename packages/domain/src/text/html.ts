const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const MARKUP = Symbol('markup');

/** Markup that is safe to embed. Only the `html` tag can create it. */
export interface Html {
  readonly [MARKUP]: string;
}

/** `false`, null and undefined render nothing, as in JSX. */
export type HtmlContent =
  Html | string | number | false | null | undefined | readonly HtmlContent[];

export function toMarkup(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character] ?? '');
  }
  return MARKUP in content ? content[MARKUP] : content.map(toMarkup).join('');
}

/** A template tag that escapes every value except other `Html`. Quote attribute values. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { [MARKUP]: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
