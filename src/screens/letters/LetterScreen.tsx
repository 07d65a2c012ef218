import { useActions, useWords } from '../../store/hooks';
import { goesToTheAirline } from '../../utils/claims/letterKinds';
import { lacksDetailsFor } from '../../utils/claims/missingDetails';
import { lengthInAForm } from '../../utils/documents/toText';
import { LANGUAGE_OPTIONS } from '../../utils/i18n/languages';
import { canWrite } from '../../utils/letters/availability';
import { FORM_LIMIT } from '../../utils/letters/shortDemand';
import { writeVersion } from '../../utils/letters/versions';
import { bestWayToSend } from '../../utils/letters/wayToSend';
import { EnclosuresCard, LackingDocumentsRow } from '../attachments/Enclosures';
import { AfterOpening } from '../components/AfterOpening';
import { ChoiceRow } from '../components/ChoiceRow';
import { Stack } from '../components/Layout';
import { Notice, Point } from '../components/Notice';
import { RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { MissingDetails } from '../details/MissingDetails';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { Envelope } from './Envelope';
import { MarkSent } from './MarkSent';
import { Paper } from './Paper';
import { PersonalRows } from './PersonalRows';
import { SendBar } from './SendBar';
import { SendButton } from './SendButton';
import { StillWanted } from './StillWanted';
import { useSentQuestion } from './useSentQuestion';

export function LetterScreen({ claim, route }: ClaimScreenProps<'Letter'>) {
  const { kind } = route.params;
  const words = useWords();
  const { t } = words;
  const { editClaim } = useActions();
  const task = useTask();
  const question = useSentQuestion(claim);
  const sending = useSending(claim, task, { question });
  const options = useLetterOptions(claim);
  if (!canWrite(claim, kind)) return <Gone />;

  const title = t(`letters.kinds.${kind}.name`);
  if (lacksDetailsFor(claim, kind)) return <MissingDetails claim={claim} title={title} />;

  const version = writeVersion(claim, kind, options);
  const { letter } = version;
  const toSend = { claim, version, way: bestWayToSend(claim, kind) };
  return (
    <Screen
      title={title}
      message={task.message}
      footer={
        <Stack>
          <SendButton {...toSend} sending={sending} busy={task.busy} />
          <MarkSent claim={claim} kind={kind} onOpen={question.forget} />
        </Stack>
      }
    >
      <Envelope {...toSend} />
      {kind === 'DOCUMENTS' && <StillWanted claim={claim} />}
      <EnclosuresCard claim={claim} version={version} sending={sending} busy={task.busy} />
      <Section title={t('sending.otherWays')}>
        <SendBar sending={sending} version={version} />
        {goesToTheAirline(kind) && claim.contact.emailRefused && (
          <Point tone="muted" text={t('sending.emailRefused')} />
        )}
      </Section>
      <AfterOpening>
        <Section title={t('sending.yourLetter')}>
          <RowGroup>
            <PersonalRows claim={claim} kind={kind} onEdit={question.forget} />
            <ChoiceRow
              icon="translate"
              label={t('sending.language')}
              value={letter.language}
              options={LANGUAGE_OPTIONS}
              onChange={letterLanguage => task.save(() => editClaim(claim.id, { letterLanguage }))}
            />
            <LackingDocumentsRow claim={claim} version={version} />
          </RowGroup>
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
        </Section>
      </AfterOpening>
      {question.sheet}
    </Screen>
  );
}
