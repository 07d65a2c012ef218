import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { airportBehind, canSue } from '../../utils/claims/court/dispute';
import { lacksCharges, planAt } from '../../utils/claims/court/plan';
import { lacksDetailsFor } from '../../utils/claims/missingDetails';
import { progressOf } from '../../utils/claims/progress';
import { claimBefore } from '../../utils/claims/steps';
import type { OpenCourt } from '../../utils/court/openCourts';
import { paperFor, procedureOf } from '../../utils/court/procedures';
import { rulesAt } from '../../utils/court/venues';
import { LANGUAGE_OPTIONS } from '../../utils/i18n/languages';
import { Words } from '../../utils/i18n/words';
import { courtBriefFor } from '../../utils/letters/court/parts';
import { present } from '../../utils/present';
import { Button, LinkButton } from '../components/Button';
import { ChoiceRow } from '../components/ChoiceRow';
import { TextField } from '../components/Input';
import { Notice } from '../components/Notice';
import { RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { MissingDetails } from '../details/MissingDetails';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import { useTask } from '../hooks/useTask';
import { CaseFileRow } from '../letters/PaperRows';
import type { ClaimScreenProps } from '../navigation/routes';
import { OfficialLink } from './CourtFacts';
import { NotInCourt } from './NotInCourt';
import { PAPERS } from './Papers';

/** The papers as they would go today or, once the claim is filed, as they stood on that day. */
export function CourtPapersScreen({ claim, navigation, route }: ClaimScreenProps<'CourtPapers'>) {
  const { claimId, ...choice } = route.params;
  const words = useWords();
  const { t } = words;
  const task = useTask();
  const options = useLetterOptions(claim);
  const { shareCaseFile } = useSending(claim, task);
  const filing = progressOf(claim).courtCase?.filing;
  const courtLanguage = rulesAt(choice.venue).language;
  const [language, setLanguage] = useState(courtLanguage ?? options.language);
  const [courtName, setCourtName] = useState(filing?.courtName ?? '');

  const date = filing?.on ?? options.date;
  const asFiled = filing ? claimBefore(claim, filing.on, filing.id) : claim;
  const plan = canSue(asFiled) && planAt(asFiled, choice, date);
  if (!plan || lacksCharges(plan)) return <NotInCourt />;

  const paper = paperFor(plan.procedure);
  const title = t(`court.papers.${paper}`);
  if (lacksDetailsFor(claim, 'BEFORE_ACTION')) {
    return <MissingDetails claim={claim} title={title} submitLabel={t('common.save')} />;
  }

  const brief = courtBriefFor(asFiled, plan, courtName, { ...options, language, date });
  const Papers = PAPERS[paper];
  const markFiled = () =>
    navigation.navigate('CourtStep', { claimId, kind: 'FILED', choice: { ...choice, courtName } });

  return (
    <Screen
      title={title}
      message={task.message}
      footer={!filing && <Button label={t('court.papers.filed')} onPress={markFiled} />}
    >
      {!filing && <DetailsToCheck claim={claim} />}
      {paper !== 'PARTICULARS' && (
        <TextField
          label={t('court.papers.courtName')}
          hint={whichCourt(words, claim, plan.court)}
          autoCapitalize="words"
          maxLength={80}
          value={courtName}
          onChangeText={setCourtName}
        />
      )}
      <RowGroup>
        <ChoiceRow
          icon="translate"
          label={t('court.papers.language')}
          value={language}
          options={LANGUAGE_OPTIONS}
          onChange={setLanguage}
        />
        <CaseFileRow onPress={shareCaseFile} />
      </RowGroup>
      {language !== courtLanguage && (
        <Notice
          tone="warning"
          text={t(courtLanguage ? 'court.papers.onlyToRead' : 'court.papers.translate')}
        />
      )}
      <Papers brief={brief} task={task} />
      {plan.procedure && <OfficialLink url={procedureOf(plan.procedure).url} task={task} />}
    </Screen>
  );
}

function DetailsToCheck({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const lacksAddress = claim.contact.address === '' || claim.contact.careOf !== null;
  const sentences = present([
    t(lacksAddress ? 'court.papers.noAddress' : 'court.papers.checkAddress'),
    claim.journey.passengers > 1 && t('court.papers.everyone'),
  ]);
  return (
    <Notice tone={lacksAddress ? 'warning' : 'info'} text={sentences.join(' ')}>
      <LinkButton
        label={t('claim.menu.editDetails')}
        onPress={() => navigation.navigate('EditDetails', { claimId: claim.id })}
      />
    </Notice>
  );
}

function whichCourt(words: Words, claim: Claim, { grounds }: OpenCourt): string {
  const airport = grounds.find(ground => ground === 'DEPARTURE' || ground === 'DESTINATION');
  if (!airport || grounds.includes('AIRLINE_HOME'))
    return words.t('court.papers.whichCourt.AIRLINE_HOME');
  return words.t('court.papers.whichCourt.AIRPORT', {
    airport: words.airport(airportBehind(claim, airport)),
  });
}
