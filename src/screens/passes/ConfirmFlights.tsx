import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { describeLeg, describeRoute } from '../../utils/booking/describe';
import { inYear, possibleYears, type Direction } from '../../utils/booking/directions';
import { directionsOn, type Pass } from '../../utils/check/passes';
import { Button } from '../components/Button';
import { ChipField, ChoiceField } from '../components/Choices';
import { FooterHint } from '../components/FooterHint';
import { Stack } from '../components/Layout';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import type { Task } from '../hooks/useTask';
import { FlightsTicket, MissingPartsNotice } from './FlightsTicket';

type Props = {
  passes: Pass[];
  task: Task;
  onAdd(): void;
  onStartAgain(): void;
  onConfirm(flights: Direction, troubled: number): void;
  onCorrect(flights: Direction, troubled: number): void;
};

export function ConfirmFlights({ passes, task, onAdd, onStartAgain, onConfirm, onCorrect }: Props) {
  const words = useWords();
  const { t } = words;
  const [chosen, setChosen] = useState<{ direction?: number; year?: number; leg?: number }>({});

  const directions = directionsOn(passes);
  const asRead = directions[directions.length === 1 ? 0 : (chosen.direction ?? -1)];
  const years = asRead ? possibleYears(asRead) : [];
  const year = chosen.year ?? years[0];
  const flights = asRead && year ? inYear(asRead, year) : asRead;
  const troubled = flights?.length === 1 ? 0 : chosen.leg;
  const isComplete = flights !== undefined && troubled !== undefined;

  return (
    <Screen
      title={t('passes.confirmTitle')}
      message={task.message}
      footer={
        <>
          {!isComplete && (
            <FooterHint>
              {t(flights ? 'problems.legMissing' : 'passes.directionMissing')}
            </FooterHint>
          )}
          <Button
            label={year ? t('passes.confirmYear', { year }) : t('passes.confirm')}
            disabled={!isComplete}
            busy={task.busy}
            onPress={() => isComplete && onConfirm(flights, troubled)}
          />
        </>
      }
    >
      <Stack gap="xl">
        {directions.length > 1 && (
          <ChoiceField
            label={t('passes.direction')}
            options={directions.map((direction, value) => ({
              value,
              label: describeRoute(direction, words),
              detail: describeLeg(direction[0], words),
            }))}
            value={chosen.direction ?? null}
            onChange={direction => setChosen({ direction })}
          />
        )}
        {flights && <FlightsTicket flights={flights} passes={passes} />}
        {year && (
          <ChipField
            label={t('passes.year')}
            hint={t('passes.yearHint')}
            options={years.map(value => ({ value, label: String(value) }))}
            value={year}
            onChange={value => setChosen({ ...chosen, year: value })}
          />
        )}
        {flights && flights.length > 1 && (
          <ChoiceField
            label={t('check.whichLeg')}
            hint={t('check.whichLegHint')}
            options={flights.map((leg, value) => ({
              value,
              label: describeRoute([leg], words),
              detail: describeLeg(leg, words),
            }))}
            value={troubled ?? null}
            onChange={leg => setChosen({ ...chosen, leg })}
          />
        )}
        <Stack gap="m">
          {flights && <MissingPartsNotice flights={flights} />}
          <RowGroup>
            <Row
              icon="plus"
              label={t('passes.add')}
              detail={t('passes.addDetail')}
              onPress={onAdd}
            />
            {isComplete && (
              <Row
                icon="pencil-outline"
                label={t('passes.correct')}
                onPress={() => onCorrect(flights, troubled)}
              />
            )}
            <Row icon="restart" label={t('passes.startAgain')} onPress={onStartAgain} />
          </RowGroup>
        </Stack>
      </Stack>
    </Screen>
  );
}
