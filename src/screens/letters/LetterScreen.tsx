import { useActions, useWords } from '../../store/hooks';
import { goesToTheAirline } from '../../utils/claims/letterKinds';
import { lengthInAForm } from '../../utils/documents/toText';
import { LANGUAGE_OPTIONS } from '../../utils/i18n/languages';
import { canWrite } from '../../utils/letters/availability';
import { FORM_LIMIT } from '../../utils/letters/shortDemand';
import { writeVersion } from '../../utils/letters/versions';
import { AirlinePageLink } from '../airlinePage/AirlinePageLink';
import { ChoiceRow } from '../components/ChoiceRow';
import { Notice } from '../components/Notice';
import { RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { MarkSent } from './MarkSent';
import { Paper } from './Paper';
import { SendBar } from './SendBar';

export function LetterScreen({ claim, route }: ClaimScreenProps<'Letter'>) {
  const { kind } = route.params;
  const words = useWords();
  const { t } = words;
  const { editClaim } = useActions();
  const task = useTask();
  const sending = useSending(claim, task);
  const options = useLetterOptions(claim);
  if (!canWrite(claim, kind)) return <Gone />;

  const version = writeVersion(claim, kind, options);
  const { letter } = version;
  return (
    <Screen
      title={t(`letters.kinds.${kind}.name`)}
      message={task.message}
      footer={
        <>
          <SendBar sending={sending} version={version} />
          <MarkSent claim={claim} kind={kind} />
        </>
      }
    >
      <RowGroup>
        {goesToTheAirline(kind) && <AirlinePageLink claim={claim} task={task} kind={kind} />}
        <ChoiceRow
          icon="translate"
          label={t('sending.language')}
          value={letter.language}
          options={LANGUAGE_OPTIONS}
          onChange={letterLanguage => task.save(() => editClaim(claim.id, { letterLanguage }))}
        />
      </RowGroup>
      {goesToTheAirline(kind) && claim.contact.emailRefused && (
        <Notice tone="warning" text={t('sending.emailRefused')} />
      )}
      {kind === 'SHORT_DEMAND' && (
        <Notice
          tone="info"
          text={t('sending.characters', {
            length: words.number(lengthInAForm(letter)),
            limit: words.number(FORM_LIMIT),
          })}
        />
      )}
      <Paper letter={letter} />
    </Screen>
  );
}
