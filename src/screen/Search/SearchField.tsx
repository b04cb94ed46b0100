import {TextField, type TextFieldProps} from '../../components/form/TextField';

export function SearchField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label="Search notes"
      placeholder="Search notes"
      icon="magnify"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
