/** HTML in which every interpolated string is already escaped. */
export interface Markup {
  html: string;
}

type TemplateValue = string | number | Markup | Markup[];

function serializeValue(value: TemplateValue): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes strings and inserts nested `Markup` unchanged. */
export function html(literals: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return {
    html: literals.map((literal, index) => literal + serializeValue(values[index] ?? '')).join(''),
  };
}
