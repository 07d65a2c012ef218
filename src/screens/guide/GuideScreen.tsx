import { useToday, useWords } from '../../store/hooks';
import { BAND_ENDS_KM, BANDS, RULE_SETS } from '../../utils/flight/rules/ruleSets';
import { Point } from '../components/Notice';
import { Fact } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';

const { EU_2004, EU_2027 } = RULE_SETS;

export function GuideScreen() {
  const words = useWords();
  const { t } = words;
  const isAmended = useToday() >= EU_2027.appliesFrom;
  const ends = { short: words.number(BAND_ENDS_KM.B1), middle: words.number(BAND_ENDS_KM.B2) };

  return (
    <Screen title={t('guide.title')}>
      <Text color="muted">{t('guide.intro')}</Text>
      <Topic icon="silverware-fork-knife" title={t('guide.care.title')}>
        <Text variant="small">{t('guide.care.meals')}</Text>
        {BANDS.map(band => (
          <Fact
            key={band}
            label={t(`guide.care.bands.${band}`, ends)}
            value={words.duration(EU_2004.care.fromWaitMinutes[band])}
          />
        ))}
        {isAmended && <Point tone="info" text={t('guide.care.amended')} />}
        <Text variant="small">{t('guide.care.hotel')}</Text>
      </Topic>
      <Topic icon="call-split" title={t('guide.choice.title')}>
        <Text variant="small">{t('guide.choice.intro')}</Text>
        <Point tone="good" text={t('guide.choice.reroute')} />
        <Point tone="good" text={t('guide.choice.refund')} />
        {isAmended && <Point tone="info" text={t('guide.choice.amended')} />}
        <Text variant="small">{t('guide.choice.fixedSum')}</Text>
      </Topic>
      <Topic icon="clock-alert-outline" title={t('guide.stay.title')}>
        <Text variant="small">{t('guide.stay.body')}</Text>
      </Topic>
      <Topic icon="folder-outline" title={t('guide.keep.title')}>
        <Point tone="good" text={t('guide.keep.booking')} />
        <Point tone="good" text={t('guide.keep.messages')} />
        <Point tone="good" text={t('guide.keep.receipts')} />
        <Point tone="good" text={t('guide.keep.time')} />
      </Topic>
    </Screen>
  );
}
