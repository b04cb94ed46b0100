import {Chip} from '../../components/Chip';
import {openActionMenu} from '../../components/overlay/openActionMenu';

export interface AssigneeChoice {
  value: string | null;
  label: string;
}

interface AssigneeChipProps {
  title: string;
  choices: readonly AssigneeChoice[];
  value: string | null;
  onChange(value: string | null): void;
}

export function AssigneeChip({
  title,
  choices,
  value,
  onChange,
}: AssigneeChipProps) {
  const label =
    choices.find(choice => choice.value === value)?.label ?? 'Former member';
  const actions = choices.map(choice => ({
    label: choice.label,
    isSelected: choice.value === value,
    onPress: () => onChange(choice.value),
  }));
  return (
    <Chip
      label={label}
      actionLabel={`${title}: ${label}`}
      trailingIcon="chevron-down"
      onPress={event => openActionMenu({title, actions}, event)}
    />
  );
}
