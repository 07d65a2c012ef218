/** Typed text turned into a value, or the reason it could not be. */
export type Reading<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

/** For reading a form that has passed its schema, where a missing answer would be our own bug. */
export function answered<Answer>(answer: Answer | null | undefined): Answer {
  if (answer === null || answer === undefined) throw new Error('The form was read too early');
  return answer;
}
