import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Day } from '../../../core/days';
import type { SchemaContext } from '../../../core/fields';
import { useToday } from '../../hooks/data/useSnapshot';
import { reminderFormSchema, type ReminderValues } from './reminderForm';

export type ReminderForm = UseFormReturn<ReminderValues, SchemaContext>;

export function useReminderForm(defaultValues: ReminderValues, fullCents: number, currentDueDate?: Day): ReminderForm {
  const today = useToday();
  return useForm<ReminderValues, SchemaContext>({
    defaultValues,
    resolver: (values, ...rest) => yupResolver(reminderFormSchema(values, fullCents))(values, ...rest),
    context: { today, currentDueDate },
  });
}
