import { captureQr, test } from '@/test/browser/deals/fixtures';
import {
  completeItemStep,
  completeRequestDeliveryStep,
  continueEditor,
  fillPrices,
} from '@/test/browser/listings/editorSteps';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { choosePhoto } from '@/test/browser/support/photos';

test('a whole deal runs through the screens, from the request to both ratings', async ({
  buyer,
  traveler,
  openPage,
  fakeCamera,
}) => {
  test.slow();
  const title = `Bamboo whisk ${buyer.id.slice(0, 8)}`;
  const buyerPage = await openPage(buyer, { route: '/requests/new' });

  await test.step('the buyer posts a request', async () => {
    await completeItemStep(buyerPage, title);
    await completeRequestDeliveryStep(buyerPage);
    await fillPrices(buyerPage, '100', '20');
    await continueEditor(buyerPage);
    await pressButton(buyerPage, 'Publish');
  });

  const travelerPage = await openPage(traveler, { camera: 'granted' });
  await test.step('the traveler makes an offer', async () => {
    await findText(travelerPage, title).click();
    await pressButton(travelerPage, 'Make offer');
    await fillField(travelerPage, 'Reward', '30');
    await fillField(travelerPage, 'Handover place', 'Rossio station');
    await pressButton(travelerPage, 'Send offer');
  });

  await test.step('they change the reward in chat and agree', async () => {
    await pressButton(buyerPage, /Kenji.*\$130\.00/);
    await pressButton(buyerPage, /^Open chat/);
    await pressButton(buyerPage, 'Counter');
    await fillField(buyerPage, 'Reward', '25');
    await pressButton(buyerPage, 'Send proposal');
    await pressButton(travelerPage, /^Open chat/);
    await pressButton(travelerPage, 'Accept');
    for (const page of [buyerPage, travelerPage]) await pressButton(page, 'Back');
  });

  await test.step('the buyer pays by PayPal', async () => {
    await pressButton(buyerPage, 'Pay into escrow');
    await pressButton(buyerPage, /^Pay .* with PayPal$/);
    await pressButton(buyerPage, 'Approve');
    await pressButton(buyerPage, 'Back to the deal');
  });

  await test.step('the traveler adds the receipt and marks the deal in transit', async () => {
    await pressButton(travelerPage, 'Add receipt');
    await choosePhoto(travelerPage.getByRole('button', { name: 'Take photo' }));
    await pressButton(travelerPage, 'Send receipt');
    await pressButton(travelerPage, 'Mark in transit');
  });

  await test.step('scanning the buyer’s QR releases the money', async () => {
    await pressButton(buyerPage, 'Show QR');
    await fakeCamera.showImage(await captureQr(buyerPage));
    await pressButton(travelerPage, 'Scan QR');
    await expect(findText(travelerPage, /^\$125\.00 is in your wallet/)).toBeVisible();
  });

  await test.step('both rate', async () => {
    for (const page of [buyerPage, travelerPage]) {
      await page.getByRole('radio', { name: '5 stars' }).click();
      await pressButton(page, 'Send rating');
    }
    await expect(findText(buyerPage, /★\s5\.0\s\(1\)/)).toHaveCount(2);
  });
});
