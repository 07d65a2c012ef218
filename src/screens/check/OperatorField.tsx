import { useState } from 'react';
import { useWords } from '../../store/hooks';
import {
  mustBeAsked,
  operatorOf,
  operatorQuestion,
  withOperator,
} from '../../utils/check/operator';
import { contactFor, listedAirline } from '../../utils/directory/airlineContact';
import { familyOf } from '../../utils/directory/brands';
import { present } from '../../utils/present';
import { AnswerRow } from '../components/AnswerRow';
import { ChoiceField } from '../components/Choices';
import { RowGroup } from '../components/Row';
import type { StepProps } from './StepFrame';

/** Names the company that the flight number points to, or asks where it points to several. */
export function OperatorField({ form }: StepProps) {
  const words = useWords();
  const { t } = words;
  const [showsWholeBrand, setShowsWholeBrand] = useState(false);
  const question = operatorQuestion(form.values);
  if (!question) return null;

  const { named, code, isForeignCode, companies } = question;
  const operator = operatorOf(form.values);
  const family = familyOf(named);

  if (operator && !mustBeAsked(question)) {
    if (family.length === 1) return null;
    if (!showsWholeBrand) {
      return (
        <RowGroup>
          <AnswerRow
            label={t('check.summary.operator')}
            answer={contactFor(operator).legalName}
            onChange={() => setShowsWholeBrand(true)}
          />
        </RowGroup>
      );
    }
  }

  const options = (mustBeAsked(question) ? companies : family).map(company => ({
    value: company,
    label: contactFor(company).legalName,
    detail: present([
      company.name,
      words.country(company.licenceCountry),
      listedAirline(company)?.icao,
    ]).join(' · '),
  }));
  return (
    <ChoiceField
      label={t(isForeignCode ? 'check.flight.whoFlew' : 'check.flight.whichSister')}
      hint={
        isForeignCode
          ? t('check.flight.foreignCode', { code, airline: named.name })
          : t('check.flight.whichSisterHint')
      }
      options={options}
      value={options.find(({ value }) => value.name === operator?.name)?.value ?? null}
      onChange={company => form.change(withOperator(form.values, company))}
    />
  );
}
