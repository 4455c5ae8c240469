/** Looks values up by their words, whatever the spacing ("ice cream") or order ("egg boiled"). */
export class TermIndex<Value> {
  private readonly valuesByJoinedWords = new Map<string, Value>();
  private readonly valuesBySortedWords = new Map<string, Value>();

  add(words: string[], value: Value): void {
    this.valuesByJoinedWords.set(words.join(''), value);
    this.valuesBySortedWords.set(words.toSorted().join(' '), value);
  }

  hasInOrder(words: string[]): boolean {
    return this.valuesByJoinedWords.has(words.join(''));
  }

  find(words: string[]): Value | undefined {
    return (
      this.valuesByJoinedWords.get(words.join('')) ??
      this.valuesBySortedWords.get(words.toSorted().join(' '))
    );
  }
}
