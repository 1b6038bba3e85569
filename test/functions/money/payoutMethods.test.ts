import { randomBytes } from 'node:crypto';
import { inspect } from 'node:util';

import { logger } from 'firebase-functions/logger';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { HOUR_MS } from '@/shared/limits';
import { requireDocument, setUpDeal } from '@/test/functions/money/support';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { SAMPLE_PAYOUT_METHODS, withdrawBalance } from '@/test/scenarios/money';

const { paypal, bank, crypto } = SAMPLE_PAYOUT_METHODS;

async function dumpDatabase({ backend }: TestBackend) {
  const collections = await backend.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data())));
}

describe('setting the payout method', () => {
  test('needs a recent sign-in', async ({ server }) => {
    const member = await server.createMember();
    member.caller.signInAge = HOUR_MS;
    await expectRefusal(member.runCommand('setPayoutMethod', paypal), 'recentSignInRequired');
  });

  test('refuses a wrong check digit', async ({ server }) => {
    const member = await server.createMember();
    await expectRefusal(
      member.runCommand('setPayoutMethod', { ...bank, reference: 'PT51000201231234567890154' }),
      'invalidInput',
    );
  });

  test('refuses an address of another network', async ({ server }) => {
    const member = await server.createMember();
    await expectRefusal(
      member.runCommand('setPayoutMethod', { ...crypto, accountId: 'usdt-tron' }),
      'wrongNetwork',
    );
  });

  test('tells the member of a change', async ({ server }) => {
    const member = await server.createMember();
    await member.runCommand('setPayoutMethod', paypal);
    await member.runCommand('setPayoutMethod', bank);
    expect(server.notifications).toMatchObject([
      { userId: member.id, event: { title: 'Your payout method was changed' } },
    ]);
  });

  test('delays withdrawals by 72 hours after a change', async ({ server }) => {
    const { traveler } = await setUpDeal(server, 'delivered');
    await traveler.runCommand('setPayoutMethod', bank);
    await traveler.runCommand('setPayoutMethod', paypal);
    server.advanceTime(72 * HOUR_MS - 1);
    await expectRefusal(traveler.runCommand('withdrawBalance', { currency: 'EUR' }), 'payoutMethodDelayed');
    server.advanceTime(1);
    await traveler.runCommand('withdrawBalance', { currency: 'EUR' });
    expect(server.paypal.getRecords().payouts).toHaveLength(1);
  });

  test('does not count another spelling of the same reference as a change', async ({ server }) => {
    const member = await server.createMember();
    await member.runCommand('setPayoutMethod', paypal);
    await member.runCommand('setPayoutMethod', {
      ...paypal,
      reference: ` ${paypal.reference.toUpperCase()} `,
    });
    expect(await requireDocument(server, 'payoutMethods', member.id)).toMatchObject({ usableAt: null });
  });

  test('does not redirect a payout that is already queued', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await traveler.runCommand('setPayoutMethod', crypto);
    expect(await moderator.runCommand('claimPayout', { payoutId })).toEqual({ payoutRef: bank.reference });
  });
});

describe('the payout reference', () => {
  test('is in no document after a moderator has read it', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    await moderator.runCommand('claimPayout', { payoutId: await withdrawBalance(traveler, 'bank') });
    const dump = await dumpDatabase(server);
    expect(dump).toContain('•••• 0154');
    expect(dump).not.toContain(bank.reference);
  });

  test('includes the account holder, which is encrypted with it', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    await traveler.runCommand('setPayoutMethod', { ...bank, holderName: 'Kenji Watanabe' });
    const { payoutRef } = await moderator.runCommand(
      'claimPayout',
      await traveler.runCommand('withdrawBalance', { currency: 'EUR' }),
    );
    expect(payoutRef).toBe(`Kenji Watanabe\n${bank.reference}`);
    expect(await dumpDatabase(server)).not.toContain('Watanabe');
  });

  test('is in no document or log after a PayPal failure', async ({ server }) => {
    const logSpy = vi.spyOn(logger, 'error').mockReturnValue();
    onTestFinished(() => logSpy.mockRestore());
    const { traveler } = await setUpDeal(server, 'delivered');
    server.paypal.injectFault('createPayout', 'lost_response');
    await withdrawBalance(traveler, 'paypal');
    expect(logSpy).toHaveBeenCalled();
    expect(inspect(logSpy.mock.calls, { depth: null }) + (await dumpDatabase(server))).not.toContain(
      paypal.reference,
    );
  });

  test('cannot be stored through the text that a moderator writes', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await moderator.runCommand('claimPayout', { payoutId });
    await expectRefusal(
      moderator.runCommand('markPayoutSent', { payoutId, transferRef: bank.reference }),
      'payoutRefQuoted',
    );
    const reason = 'pt50 0002 0123 1234 5678 9015 4 is closed';
    await expectRefusal(moderator.runCommand('markPayoutFailed', { payoutId, reason }), 'payoutRefQuoted');
  });

  test('is logged each time that a moderator reads it', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await moderator.runCommand('claimPayout', { payoutId });
    await moderator.runCommand('claimPayout', { payoutId });
    const expectedEntry = { action: 'claimPayout', moderatorId: moderator.id };
    expect(await server.readCollection('auditEntries')).toMatchObject([expectedEntry, expectedEntry]);
  });

  test('is moved to a new key by the sweep, after which the old key is not needed', async ({ server }) => {
    const { traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    const { payoutKeys } = server.backend.settings;
    payoutKeys.push(randomBytes(32).toString('base64'));
    await server.runSweep();
    payoutKeys[0] = randomBytes(32).toString('base64');
    expect(await moderator.runCommand('claimPayout', { payoutId })).toEqual({ payoutRef: bank.reference });
  });

  test('does not decrypt under another owner', async ({ server }) => {
    const { buyer, traveler, moderator } = await setUpDeal(server, 'delivered');
    const payoutId = await withdrawBalance(traveler, 'bank');
    await server.runUnit((unit) => unit.patch('payoutSecrets', payoutId, { ownerId: buyer.id }));
    await expect(moderator.runCommand('claimPayout', { payoutId })).rejects.toThrow(/authenticate/);
  });
});
