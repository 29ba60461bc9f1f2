import { zodResolver } from '@hookform/resolvers/zod';
import { LONGEST_REPORT_NOTE, reportDetailsSchema, type NewReport } from '@svs/api';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { showNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { FieldNote } from '@/components/text-field';
import { api } from '@/features/session';
import { LimitedField, SheetForm } from '@/features/social/form-parts';

import { ReasonChips } from './reason-chips';

interface ReportSheetProps {
  target: Pick<NewReport, 'targetType' | 'targetId'>;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ target, visible, onClose }: ReportSheetProps) {
  const form = useForm({ resolver: zodResolver(reportDetailsSchema), defaultValues: { note: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const send = useMutation({
    mutationFn: (report: NewReport) => api.post('/reports', report),
    onSuccess() {
      onClose();
      form.reset();
      showNotice("Thanks, we'll review it");
    },
  });
  return (
    <Sheet visible={visible} title={`Report this ${target.targetType}`} onClose={onClose}>
      <SheetForm
        footer={
          <>
            <FieldNote error={reason.fieldState.error?.message ?? send.error?.message} />
            <Button
              label="Submit"
              busy={send.isPending}
              onPress={form.handleSubmit((details) => send.mutate({ ...target, ...details }))}
            />
          </>
        }>
        <ReasonChips chosen={reason.field.value} onChoose={reason.field.onChange} />
        <LimitedField
          control={form.control}
          name="note"
          label="Note (optional)"
          limit={LONGEST_REPORT_NOTE}
          multiline
        />
      </SheetForm>
    </Sheet>
  );
}
