import type { ReactNode } from 'react';
import type { CommandProps } from '../command.model';
import { AssistantFrame } from '../components/AssistantFrame';
import { CustomerResolver } from '../matching/CustomerResolver';
import { ItemResolver } from '../matching/ItemResolver';
import { TranscriptCard } from '../transcript/TranscriptCard';
import { getQuestionRange } from './answer.view';
import { DashboardAnswer } from './DashboardAnswer';
import { CustomerBalanceAnswer, StockLevelAnswer } from './RecordAnswers';
import { ReportAnswer } from './ReportAnswer';

export function QuestionAnswer({ command }: CommandProps<'report_query'>): ReactNode {
  const { fields } = command;
  const header = <TranscriptCard command={command} />;

  function renderScreen(answer: ReactNode): ReactNode {
    return (
      <AssistantFrame>
        {header}
        {answer}
      </AssistantFrame>
    );
  }

  switch (fields.metric) {
    case 'customer_balance':
      return (
        <CustomerResolver spokenCustomer={fields} header={header}>
          {(id) => renderScreen(id && <CustomerBalanceAnswer id={id} />)}
        </CustomerResolver>
      );
    case 'stock_level':
      return (
        <ItemResolver itemNames={[fields.itemName ?? '']} header={header}>
          {([item]) => renderScreen(item && <StockLevelAnswer id={item.id} />)}
        </ItemResolver>
      );
    case 'cash_balance':
    case 'receivables':
    case 'low_stock':
    case 'open_orders':
      return renderScreen(<DashboardAnswer metric={fields.metric} />);
    default:
      return renderScreen(
        <ReportAnswer metric={fields.metric} range={getQuestionRange(fields, command.at)} />,
      );
  }
}
