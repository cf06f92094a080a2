export const chatRefusals = {
  not_in_rally: [400, 'Someone you chose is not a member of this rally, or no longer is.'],
  nobody_to_talk_to: [400, 'Choose at least one other member.'],
  direct_is_for_two: [400, 'A private message goes to one member. For more, start a group.'],
  recipient_gone: [409, 'This person is no longer in the rally, so they would not get it.'],
  only_groups_can_be_left: [400, 'Only a private group can be left.'],
};
