/** Markup that is safe to embed. Only `html` creates it. */
export type Markup = { readonly markup: string };

type Interpolation = string | number | Markup | readonly Markup[];

function renderInterpolation(value: Interpolation): string {
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function html(parts: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    markup: parts.map((part, index) => part + renderInterpolation(values[index] ?? '')).join(''),
  };
}
