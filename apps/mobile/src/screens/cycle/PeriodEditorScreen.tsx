import type { Period } from '@tidelle/core';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../components/common';
import { PeriodRangePicker } from '../../components/cycle/PeriodRangePicker';
import { deletePeriod } from '../../database/repositories/cycleRepository';
import { useSavePeriod } from '../../hooks/cycle/useSavePeriod';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordMutation } from '../../hooks/useRecordMutation';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/RootStack';

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>) {
  const { t } = useTranslation();
  const { cycle, suggestedStartDate } = route.params;
  const startDate = cycle?.startDate ?? suggestedStartDate;
  const { control, formState, handleSubmit } = useForm<{
    period: Period | null;
    excluded?: boolean;
  }>({
    defaultValues: {
      period: startDate ? { startDate, endDate: cycle?.endDate ?? null } : null,
      excluded: cycle?.excluded,
    },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const savePeriod = useSavePeriod();
  const deleteMutation = useRecordMutation(deletePeriod, {
    undoMessage: t('cycle.editor.deleted'),
  });
  const submitForm = handleSubmit(({ period, excluded }) => {
    if (cycle && !formState.isDirty) closeScreen();
    else if (period)
      savePeriod.mutate(
        { period, excluded, previousStartDate: cycle?.startDate },
        { onSuccess: closeScreen },
      );
  });

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t(cycle ? 'cycle.editor.editTitle' : 'cycle.editor.addTitle')}
          trailing={
            cycle && (
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('cycle.editor.delete')}
                onPress={() => deleteMutation.mutate(cycle.startDate, { onSuccess: closeScreen })}
              />
            )
          }
        />
      }
      footer={
        <>
          <FieldError
            message={
              savePeriod.error
                ? getErrorMessage(savePeriod.error)
                : formState.errors.period?.message
            }
          />
          <Button
            label={t('common.save')}
            loading={savePeriod.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="period"
        rules={{ required: t('cycle.editor.startRequired'), onChange: savePeriod.reset }}
        render={({ field }) => <PeriodRangePicker period={field.value} onChange={field.onChange} />}
      />
      {cycle && (
        <ListGroup>
          <Controller
            control={control}
            name="excluded"
            render={({ field }) => (
              <SwitchRow
                label={t('cycle.editor.exclude')}
                description={t('cycle.editor.excludeDetail')}
                value={field.value ?? false}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
