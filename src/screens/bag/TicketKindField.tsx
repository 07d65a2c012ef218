import { useWords } from '../../store/hooks';
import { TICKET_KINDS, type TicketKind } from '../../utils/baggage/questions/ticketKind';
import { ChoiceField } from '../components/Choices';

type Props = { value: TicketKind | null; onChange(kind: TicketKind): void };

export function TicketKindField(props: Props) {
  const { t } = useWords();
  return (
    <ChoiceField
      {...props}
      label={t('bag.ask.ticketKind.label')}
      hint={t('bag.ask.ticketKind.hint')}
      options={TICKET_KINDS.map(value => ({ value, label: t(`bag.ask.ticketKind.${value}`) }))}
    />
  );
}
