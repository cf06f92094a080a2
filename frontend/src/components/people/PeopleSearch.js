import { RoundButton } from '../ui/RoundButton.js';
import { TextField } from '../ui/TextField.js';

export function PeopleSearch({ query, onChange }) {
  return (
    <TextField
      hideLabel
      label="Search people"
      placeholder="Search by name"
      icon="magnifying-glass"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChange={onChange}
      trailing={
        !!query && <RoundButton icon="xmark" label="Clear search" onPress={() => onChange('')} />
      }
    />
  );
}
