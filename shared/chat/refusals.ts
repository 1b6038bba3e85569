export const chatRefusals = {
  messageToSelf: 'You cannot send a message to yourself.',
  messageNotStored: 'Your phone has no space to keep this message. Retry before you close Valisa.',
};
