const ALLOWED_URL = /^(https?:\/\/|mailto:)\S+$/i;
const EMAIL_ADDRESS = /^[^\s@:/]+@[^\s@:/.]+(\.[^\s@:/.]+)+$/;
const SCHEMELESS_URL = /^([^\s@:/.?#\\]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;

/** Returns the http, https or mailto URL that `input` denotes. Any other scheme is rejected. */
export function parseLink(input: string): string | undefined {
  const text = input.trim();
  // Android matches schemes case-sensitively, and keyboards capitalize the first letter.
  if (ALLOWED_URL.test(text)) return text.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  if (EMAIL_ADDRESS.test(text)) return `mailto:${text}`;
  return SCHEMELESS_URL.test(text) ? `https://${text}` : undefined;
}
