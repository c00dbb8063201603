export function setting(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`The ${name} setting is missing.`);
  return value;
}
