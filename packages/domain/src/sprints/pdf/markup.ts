/** HTML that is safe to insert as it is. Only the `html` tag makes one. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | readonly Markup[] | string | number | false;

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serialiseValue(value: MarkupValue): string {
  if (value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeText(String(value));
  }
  return 'source' in value ? value.source : value.map(serialiseValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.reduce(
      (source, literal, index) => source + serialiseValue(values[index - 1]!) + literal,
    ),
  };
}
