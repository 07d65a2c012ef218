/** Only ASCII letters, digits and hyphens: safe in a path, in a file address and in any mail app. */
export function fileName(parts: string[], extension: string): string {
  const withoutAccents = parts
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  const words = withoutAccents.match(/[A-Za-z0-9]+/g) ?? [];
  return `${words.join('-')}.${extension}`;
}
