/** For objects that are never changed in place: `work` runs once for each, and its result is kept. */
export function oncePer<Subject extends object, Result extends object>(
  work: (subject: Subject) => Result,
): (subject: Subject) => Result {
  const known = new WeakMap<Subject, Result>();
  return subject => {
    const result = known.get(subject) ?? work(subject);
    known.set(subject, result);
    return result;
  };
}
