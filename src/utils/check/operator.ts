import { companiesFor, familyOf, flightCodeOf, isCodeOfBrand } from '../directory/brands';
import type { Carrier } from '../directory/carrier';
import { answered } from '../forms/reading';
import { present } from '../present';
import type { Answers } from './answers';
import { hasSeveralAirlines } from './connections';
import { readFlightNumber, readFlightNumberParts } from './flightNumber';

export type OperatorQuestion = {
  /** The airline that the passenger named for the flight that went wrong. */
  named: Carrier;
  code: string | null;
  /** The code is not one of the named airline's. */
  isForeignCode: boolean;
  companies: Carrier[];
};

/** What the airline and flight number say about who flew. Null until both are there. */
export function operatorQuestion(answers: Answers): OperatorQuestion | null {
  const airlines = airlinesNamed(answers);
  const named = airlines.length > 1 ? airlines[answers.leg ?? -1] : airlines[0];
  const typed = readFlightNumberParts(answers.flightNumber).value;
  if (!named || !typed) return null;

  // Whoever names an airline for each flight has already said that a partner's code is only a code.
  const isOf = (airline: Carrier) => typed.code !== null && isCodeOfBrand(typed.code, airline);
  const code = !isOf(named) && present(airlines).some(isOf) ? null : typed.code;
  const isForeignCode = code !== null && !isOf(named);
  return { named, code, isForeignCode, companies: companiesFor(named, code) };
}

export function mustBeAsked({ isForeignCode, companies }: OperatorQuestion): boolean {
  return isForeignCode || companies.length > 1;
}

/** The company that flew the flight that went wrong. Null while that is open. */
export function operatorOf(answers: Answers): Carrier | null {
  const question = operatorQuestion(answers);
  if (!question) return null;
  const { operator } = answers;
  if (operator?.airline === question.named.name && operator.code === question.code) {
    return operator.company;
  }
  return mustBeAsked(question) ? null : answered(question.companies[0]);
}

/** If another airline flew one flight of a connection, "the same airline all the way" is asked again. */
export function withOperator(answers: Answers, company: Carrier): Answers {
  const question = operatorQuestion(answers);
  if (!question) return { ...answers, operator: null };
  const { named, code } = question;
  const isInDoubt =
    answers.sameAirline && familyOf(named).every(({ iata }) => iata !== company.iata);
  return {
    ...answers,
    operator: { company, airline: named.name, code },
    sameAirline: isInDoubt ? null : answers.sameAirline,
  };
}

/** The second step must be complete. */
export function flightNumberOf(answers: Answers): string {
  const code = flightCodeOf(answered(operatorOf(answers)));
  return answered(readFlightNumber(answers.flightNumber, code).value);
}

/** One airline for the whole journey, or one for each of its flights. */
export function airlinesNamed(answers: Answers): (Carrier | null)[] {
  const later = answers.via.map((_, index) => answers.laterAirlines[index] ?? null);
  return hasSeveralAirlines(answers) ? [answers.airline, ...later] : [answers.airline];
}
