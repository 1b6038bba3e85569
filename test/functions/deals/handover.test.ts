import { expect } from 'vitest';

import { MINUTE_MS } from '@/shared/limits';
import { RefusalError } from '@/shared/refusals';
import { test as dealTest } from '@/test/functions/deals/fixtures';
import { expectRefusal } from '@/test/functions/support/fixtures';
import { playDeal } from '@/test/scenarios/deals';
import { openDispute, withdrawDispute } from '@/test/scenarios/moderation';
import type { CommandClient } from '@/test/support/commandClient';

/** Plays a deal to `in_transit` and returns the two parties' handover commands for it. */
async function startHandover(buyer: CommandClient, traveler: CommandClient) {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const issuedCodes: string[] = [];

  async function issueCode() {
    const secrets = await buyer.runCommand('issueHandoverCode', { dealId });
    issuedCodes.push(secrets.code);
    return secrets;
  }

  function sendToken(token: string) {
    return traveler.runCommand('confirmHandoverByToken', { dealId, token });
  }

  function sendCode(code: string, commandId?: string) {
    return traveler.runCommand('confirmHandoverByCode', { dealId, code }, commandId);
  }

  async function sendWrongCodes(count: number, commandId?: string) {
    let wrongCode = 100_000;
    while (issuedCodes.includes(String(wrongCode))) wrongCode += 1;
    for (let index = 0; index < count; index += 1)
      await expect(sendCode(String(wrongCode), commandId)).rejects.toThrow(RefusalError);
  }

  async function sendTwentyWrongCodes() {
    for (let round = 0; round < 4; round += 1) {
      await issueCode();
      await sendWrongCodes(5);
    }
  }

  return { dealId, issueCode, sendToken, sendCode, sendWrongCodes, sendTwentyWrongCodes };
}

const emulatorTest = dealTest.extend<{ handover: Awaited<ReturnType<typeof startHandover>> }>({
  handover: async ({ buyer, traveler }, provide) => provide(await startHandover(buyer, traveler)),
});
const test = emulatorTest.extend({ database: 'memory' });

const DELIVERED = { state: 'delivered', paymentStatus: 'released' };

test('the token delivers the deal and releases the Payment', async ({ handover, readDeal }) => {
  await handover.sendToken((await handover.issueCode()).token);
  expect(await readDeal(handover.dealId)).toMatchObject(DELIVERED);
});

test('the code is valid until just before 15 minutes have passed', async ({ server, handover, readDeal }) => {
  const { code } = await handover.issueCode();
  server.advanceTime(15 * MINUTE_MS - 1);
  await handover.sendCode(code);
  expect(await readDeal(handover.dealId)).toMatchObject(DELIVERED);
});

test('the token and the code expire after 15 minutes', async ({ server, handover }) => {
  const { token, code } = await handover.issueCode();
  server.advanceTime(15 * MINUTE_MS);
  await expectRefusal(handover.sendToken(token), 'handoverCodeExpired');
  await expectRefusal(handover.sendCode(code), 'handoverCodeExpired');
});

test('a refresh makes the previous token and code answer as expired', async ({ handover }) => {
  const { token, code } = await handover.issueCode();
  await handover.issueCode();
  await expectRefusal(handover.sendToken(token), 'handoverCodeExpired');
  await expectRefusal(handover.sendCode(code), 'handoverCodeExpired');
});

test('a token works once', async ({ handover }) => {
  const { token } = await handover.issueCode();
  await handover.sendToken(token);
  await expectRefusal(handover.sendToken(token), 'wrongDealState');
});

test('another deal’s token is refused', async ({ buyer, traveler, handover }) => {
  const { token } = await (await startHandover(buyer, traveler)).issueCode();
  await handover.issueCode();
  await expectRefusal(handover.sendToken(token), 'handoverQrMismatch');
});

test('the traveler cannot issue a code', async ({ traveler, handover: { dealId } }) => {
  await expectRefusal(traveler.runCommand('issueHandoverCode', { dealId }), 'wrongDealActor');
});

test('the buyer cannot use the token', async ({ buyer, handover }) => {
  const { token } = await handover.issueCode();
  await expectRefusal(
    buyer.runCommand('confirmHandoverByToken', { dealId: handover.dealId, token }),
    'wrongDealActor',
  );
});

emulatorTest('no document holds the token or the code', async ({ server, handover }) => {
  const { token, code } = await handover.issueCode();
  const collections = await server.backend.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const storedText = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));
  expect(storedText).toContain('tokenHash');
  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(`"${code}"`);
});

test('a refused wrong code is counted', async ({ handover, readDeal }) => {
  await handover.issueCode();
  await handover.sendWrongCodes(2);
  expect(await readDeal(handover.dealId)).toMatchObject({ state: 'in_transit', wrongAttemptsOnDeal: 2 });
});

test('a retry of one wrong code is counted once', async ({ handover, readDeal }) => {
  await handover.issueCode();
  await handover.sendWrongCodes(2, 'command1');
  expect((await readDeal(handover.dealId)).wrongAttemptsOnDeal).toBe(1);
});

test('the code still works after four wrong codes', async ({ handover, readDeal }) => {
  const { code } = await handover.issueCode();
  await handover.sendWrongCodes(4);
  await handover.sendCode(code);
  expect(await readDeal(handover.dealId)).toMatchObject(DELIVERED);
});

test('five wrong codes void the code', async ({ handover }) => {
  const { code } = await handover.issueCode();
  await handover.sendWrongCodes(5);
  await expectRefusal(handover.sendCode(code), 'handoverCodeVoided');
});

test('twenty wrong codes leave only the QR', async ({ handover, readDeal }) => {
  await handover.sendTwentyWrongCodes();
  const { token, code } = await handover.issueCode();
  await expectRefusal(handover.sendCode(code), 'handoverCodesLocked');
  await handover.sendToken(token);
  expect(await readDeal(handover.dealId)).toMatchObject(DELIVERED);
});

test('the buyer is told of twenty wrong codes', async ({ server, buyer, handover }) => {
  await handover.sendTwentyWrongCodes();
  expect(server.notifications.at(-1)).toMatchObject({
    userId: buyer.id,
    event: { title: expect.stringContaining('20 wrong codes') },
  });
});

test('the buyer can allow codes again', async ({ buyer, handover, readDeal }) => {
  await handover.sendTwentyWrongCodes();
  await buyer.runCommand('allowHandoverCodes', { dealId: handover.dealId });
  await handover.sendCode((await handover.issueCode()).code);
  expect(await readDeal(handover.dealId)).toMatchObject(DELIVERED);
});

test('a dispute voids the token, also after it is withdrawn', async ({ buyer, traveler, handover }) => {
  const { token } = await handover.issueCode();
  await withdrawDispute(traveler, buyer, await openDispute(traveler, handover.dealId));
  await expectRefusal(handover.sendToken(token), 'handoverCodeNotIssued');
});
