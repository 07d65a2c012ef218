export type Optional<Part> = Part | false | null | undefined;

/** Drops the parts that do not apply, so that a list can hold `condition && part`. */
export function present<Part>(parts: Optional<Part>[]): Part[] {
  return parts.filter((part): part is Part => Boolean(part));
}
