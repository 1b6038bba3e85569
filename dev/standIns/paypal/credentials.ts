/** The only credentials that the PayPal stand-in accepts. */
export const PAYPAL_STAND_IN_CREDENTIALS = {
  clientId: 'stand-in-client',
  clientSecret: 'stand-in-secret',
  webhookId: 'STANDINWEBHOOK',
};
