import { REPORT_REASONS, type ReportReason } from '@svs/api';

import { Chip, ChipCloud } from '@/components/chip';

export const reasonName = (reason: string): string =>
  reason.charAt(0).toUpperCase() + reason.slice(1);

interface ReasonChipsProps {
  chosen?: ReportReason;
  onChoose: (reason: ReportReason) => void;
}

export function ReasonChips({ chosen, onChoose }: ReasonChipsProps) {
  return (
    <ChipCloud>
      {REPORT_REASONS.map((reason) => (
        <Chip
          key={reason}
          label={reasonName(reason)}
          selected={reason === chosen}
          onPress={() => onChoose(reason)}
        />
      ))}
    </ChipCloud>
  );
}
