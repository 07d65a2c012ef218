import { useActions, useWords } from '../../store/hooks';
import { toText } from '../../utils/documents/toText';
import { formA } from '../../utils/letters/court/formA';
import { PARTICULARS_LIMIT, particularsOfClaim } from '../../utils/letters/court/particulars';
import type { CourtBrief } from '../../utils/letters/court/parts';
import { statementOfClaim } from '../../utils/letters/court/statement';
import { Button, IconButton } from '../components/Button';
import { Card, Inline, Stack } from '../components/Layout';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { useCopy } from '../hooks/useCopy';
import type { Task } from '../hooks/useTask';
import { Paper } from '../letters/Paper';
import { SmallPrint } from './CourtFacts';

type Props = { brief: CourtBrief; task: Task };

export const PAPERS = { PARTICULARS: Particulars, FORM_A: FormA, STATEMENT: Statement };

function Particulars({ brief, task }: Props) {
  const words = useWords();
  const { t } = words;
  const copy = useCopy(task);
  const text = particularsOfClaim(brief);
  return (
    <Card>
      <Text selectable variant="small" accessibilityLanguage={brief.words.language}>
        {text}
      </Text>
      <SmallPrint
        text={t('sending.characters', {
          length: words.number(text.length),
          limit: words.number(PARTICULARS_LIMIT),
        })}
      />
      <Button
        look="secondary"
        icon="content-copy"
        label={t('court.papers.copy')}
        onPress={() => copy(text)}
      />
    </Card>
  );
}

function FormA({ brief, task }: Props) {
  const { t } = useWords();
  const copy = useCopy(task);
  return (
    <Card gap="l">
      {formA(brief).map(({ number, name, answer }) => (
        <Stack key={number}>
          <Inline>
            <Stack fill>
              <Heading variant="smallStrong">{number}</Heading>
              <SmallPrint text={t(`court.formA.${name}`)} />
            </Stack>
            {answer ? (
              <IconButton
                icon="content-copy"
                label={t('court.papers.copyField', { number })}
                onPress={() => copy(answer)}
              />
            ) : null}
          </Inline>
          {answer === '' && <Point tone="warning" text={t('court.papers.yoursToFill')} />}
          {answer ? (
            <Text selectable variant="small" accessibilityLanguage={brief.words.language}>
              {answer}
            </Text>
          ) : null}
        </Stack>
      ))}
    </Card>
  );
}

function Statement({ brief, task }: Props) {
  const { t } = useWords();
  const copy = useCopy(task);
  const { shareStatement } = useActions();
  const statement = statementOfClaim(brief);
  return (
    <>
      <Button
        look="secondary"
        icon="export-variant"
        label={t('court.papers.sharePdf')}
        onPress={() =>
          task.run(() => shareStatement(brief.claim.id, statement), t('sending.pdfFailed'))
        }
      />
      <Button
        look="secondary"
        icon="content-copy"
        label={t('court.papers.copy')}
        onPress={() => copy(toText(statement))}
      />
      <Paper letter={statement} />
    </>
  );
}
