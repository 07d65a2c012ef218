import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { describeSum } from '../../utils/claims/describe';
import { movesOf } from '../../utils/claims/moves';
import { daysUntilPaid } from '../../utils/claims/prospect';
import { Card, Stack } from '../components/Layout';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Confetti } from './Confetti';

/** Takes the place of the next step once there is none left. */
export function PaidCard({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const title = t('steps.PAID.title');
  const days = daysUntilPaid(claim);
  const letters = movesOf(claim, 'LETTER_SENT').length;
  useAnnouncement(title);

  return (
    <Card>
      <Confetti />
      <Stack gap="xs">
        <Heading variant="title" centred>
          {title}
        </Heading>
        <Text centred>
          {t('steps.PAID.body', { airline: claim.airline.name, sum: describeSum(words, claim) })}
        </Text>
      </Stack>
      {days > 0 && letters > 0 && (
        <Text variant="small" color="muted" centred>
          {t('claim.won.effort', {
            letters: t('claim.won.letters', { count: letters }),
            days: t('claim.won.days', { count: days }),
          })}
        </Text>
      )}
    </Card>
  );
}
