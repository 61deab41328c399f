import type { AmbiguousImport, DateOrder } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import { Button, ChoiceRow, ListGroup } from '../common';
import { ImportLayout } from './ImportLayout';
import { TransferHeading } from './TransferHeading';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

interface DateOrderStepProps {
  example: AmbiguousImport['example'];
  onSubmit: (dateOrder: DateOrder) => void;
}

export function DateOrderStep({ example, onSubmit }: DateOrderStepProps) {
  const { t } = useTranslation();
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);
  return (
    <ImportLayout
      footer={
        <Button
          label={t('common.continue')}
          disabled={selectedOrder === null}
          onPress={() => selectedOrder && onSubmit(selectedOrder)}
        />
      }
    >
      <TransferHeading
        icon="calendar"
        title={t('transfer.dateOrder.title', { text: example.text })}
        message={t('transfer.dateOrder.message')}
      />
      <ListGroup>
        {DATE_ORDERS.map((dateOrder) => (
          <ChoiceRow
            key={dateOrder}
            label={formatDate(example[dateOrder], 'dayMonthYear')}
            description={t(`transfer.dateOrder.${dateOrder}`)}
            selected={dateOrder === selectedOrder}
            onPress={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </ListGroup>
    </ImportLayout>
  );
}
