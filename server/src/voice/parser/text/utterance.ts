import type { ShopDay } from '@tezgah/domain';
import type { Language } from '../../../mail/mail.service.js';
import type { Lexicon } from './lexicon.js';
import type { NounCase } from './morphology.js';
import { isClauseEnd, type Token } from './tokenize.js';

/** Token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Match<Value> extends Span {
  value: Value;
}

/** Reads one value that starts at `index`. */
export type Reader<Result extends Span> = (
  utterance: Utterance,
  index: number,
) => Result | undefined;

const MAX_PHRASE_LENGTH = 5;

/**
 * The tokens of one command. A stage consumes the tokens that it has understood, which hides them
 * from later stages. What remains at the end is free text, such as the fault.
 */
export class Utterance {
  constructor(
    readonly tokens: readonly Token[],
    readonly language: Language,
    readonly today: ShopDay,
    private readonly consumedIndexes = new Set<number>(),
  ) {}

  /** Returns a copy whose further consumption leaves this one unchanged. */
  createCopy(): Utterance {
    return new Utterance(this.tokens, this.language, this.today, new Set(this.consumedIndexes));
  }

  getToken(index: number): Token | undefined {
    return this.consumedIndexes.has(index) ? undefined : this.tokens[index];
  }

  consumeSpan({ start, end }: Span): void {
    for (let index = start; index < end; index += 1) this.consumedIndexes.add(index);
  }

  /** Includes phrases that overlap, such as `yeni iş` and `iş emri`. */
  consumePhrases<Value>(lexicon: Lexicon<Value>): Match<Value>[] {
    const matches = this.tokens.flatMap((_, index) => this.matchAt(lexicon, index) ?? []);
    for (const match of matches) this.consumeSpan(match);
    return matches;
  }

  /** Tells whether punctuation, a consumed token or an end of the command is just before `index`. */
  isBoundary(index: number): boolean {
    const previousToken = this.getToken(index - 1);
    return !previousToken || !this.getToken(index) || isClauseEnd(previousToken);
  }

  hasCase(index: number, nounCase: NounCase): boolean {
    return this.tokens[index]?.readings.some((reading) => reading.nounCase === nounCase) ?? false;
  }

  /** Returns the longest phrase of `lexicon` that starts at `start`. */
  matchAt<Value>(lexicon: Lexicon<Value>, start: number): Match<Value> | undefined {
    return this.listMatchesAt(lexicon, start)[0];
  }

  /** Returns the longest phrase of `lexicon` whose last token is just before `end`. */
  matchBefore<Value>(lexicon: Lexicon<Value>, end: number): Match<Value> | undefined {
    for (let start = Math.max(0, end - MAX_PHRASE_LENGTH); start < end; start += 1) {
      const match = this.listMatchesAt(lexicon, start).find((candidate) => candidate.end === end);
      if (match) return match;
    }
    return undefined;
  }

  /** Returns what `readMatch` finds from left to right, without overlaps. */
  findAll<Result extends Span>(readMatch: Reader<Result>): Result[] {
    const results: Result[] = [];
    for (let index = 0; index < this.tokens.length;) {
      const result = this.getToken(index) && readMatch(this, index);
      if (result) results.push(result);
      index = result?.end ?? index + 1;
    }
    return results;
  }

  findPhrases<Value>(lexicon: Lexicon<Value>): Match<Value>[] {
    return this.findAll((_, index) => this.matchAt(lexicon, index));
  }

  hasPhrase(lexicon: Lexicon): boolean {
    return this.tokens.some((_, index) => this.matchAt(lexicon, index));
  }

  /** Widens `span` over the `leading` phrases before it and the `trailing` after, in its clause. */
  expandSpan({ start, end }: Span, leading: Lexicon, trailing = leading): Span {
    const before = this.isBoundary(start) ? undefined : this.matchBefore(leading, start);
    const after = this.isBoundary(end) ? undefined : this.matchAt(trailing, end);
    if (!before && !after) return { start, end };
    return this.expandSpan(
      { start: before?.start ?? start, end: after?.end ?? end },
      leading,
      trailing,
    );
  }

  /** Returns the tokens of `span` without `leading` phrases at its start and `trailing` at its end. */
  trimSpan({ start, end }: Span, leading: Lexicon, trailing = leading): Token[] {
    if (start >= end) return [];
    const first = this.matchAt(leading, start);
    if (first) return this.trimSpan({ start: first.end, end }, leading, trailing);
    const last = this.matchBefore(trailing, end);
    if (last) return this.trimSpan({ start, end: last.start }, leading, trailing);
    return this.tokens.slice(start, end);
  }

  listRemainingSpans(): Span[] {
    return this.findAll((_, start) => {
      let end = start;
      while (this.getToken(end)) end += 1;
      return { start, end };
    });
  }

  private listMatchesAt<Value>(lexicon: Lexicon<Value>, start: number): Match<Value>[] {
    const token = this.getToken(start);
    if (!token || !lexicon.canStartWith(token, this.language)) return [];
    let end = start + 1;
    while (end - start < MAX_PHRASE_LENGTH && !this.isBoundary(end)) end += 1;
    return lexicon
      .listMatches(this.tokens.slice(start, end), this.language)
      .map(({ patterns, value }) => ({ start, end: start + patterns.length, value }));
  }
}
