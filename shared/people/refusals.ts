export const peopleRefusals = {
  memberUnavailable: 'You cannot reach this member.',
};
