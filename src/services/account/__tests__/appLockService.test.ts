import { STAND_IN_LOGIN } from '../../../../dev/standIns/apiStandIn';
import { createManualClock } from '../../../../dev/standIns/manualClock';
import { APP_PASSWORD, createLockedLedger } from '../../../../dev/testing/testAccount';
import { createId } from '../../../domain/ids';
import { createAppLockService } from '../appLockService';

const { phone, otpCode } = STAND_IN_LOGIN;

/** Resolves `accepted` or the error code. Each call uses a new service, as after a relaunch. */
function submitPassword(context, password) {
  return createAppLockService(context)
    .checkPassword(password)
    .then(
      () => 'accepted',
      error => error.code,
    );
}

async function submitWrongPasswords(context, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await submitPassword(context, '0000');
  }
}

describe('the password', () => {
  it.each(['0123', '12345678'])('can be %s', async password => {
    const { context, services, api } = await createLockedLedger();

    await services.appLock.savePassword(api.account, password);

    expect(await submitPassword(context, password)).toBe('accepted');
  });

  it.each(['123', '123456789', '12a4'])('cannot be %s', async password => {
    const { services, api } = await createLockedLedger();

    await expect(services.appLock.savePassword(api.account, password)).rejects.toMatchObject({
      code: 'invalidValue',
    });
  });

  it('has a different digest each time it is saved', async () => {
    const { services, api } = await createLockedLedger();
    const firstLock = await services.appLock.findLock();

    await services.appLock.savePassword(api.account, APP_PASSWORD);

    const secondLock = await services.appLock.findLock();
    expect(secondLock.passwordHash.digestHex).not.toBe(firstLock.passwordHash.digestHex);
  });

  it('stays set after signing out', async () => {
    const { context, services } = await createLockedLedger();

    await services.session.endSession();

    expect(await submitPassword(context, '0000')).toBe('wrongPassword');
  });

  it('stays set after a 401', async () => {
    const { context, services, api } = await createLockedLedger();
    api.setFault(401);

    await expect(services.account.fetchAccount()).rejects.toThrow('returned 401');

    expect(await submitPassword(context, '0000')).toBe('wrongPassword');
  });

  it('stays set after premium ends', async () => {
    const { context, services, api } = await createLockedLedger();
    api.account.isPremium = false;

    await services.account.fetchAccount();

    expect(await submitPassword(context, '0000')).toBe('wrongPassword');
  });
});

describe('the lockout', () => {
  it('starts at the fifth failure, counted across relaunches', async () => {
    const { context } = await createLockedLedger();
    await submitWrongPasswords(context, 3);

    expect(await submitPassword(context, '0000')).toBe('wrongPassword');
    expect(await submitPassword(context, '0000')).toBe('lockedOut');
  });

  it('counts parallel attempts one by one', async () => {
    const { context, services } = await createLockedLedger();

    await Promise.allSettled(
      ['0001', '0002', '0003', '0004', '0005'].map(services.appLock.checkPassword),
    );

    expect(await submitPassword(context, APP_PASSWORD)).toBe('lockedOut');
  });

  it('resets the failure count after the correct password', async () => {
    const { context, services } = await createLockedLedger();
    await submitWrongPasswords(context, 4);

    await services.appLock.checkPassword(APP_PASSWORD);

    await expect(services.appLock.checkPassword('0000')).rejects.toMatchObject({
      values: { remainingAttemptCount: 4 },
    });
  });

  it('refuses the correct password for exactly 60 seconds', async () => {
    const { platform, context } = await createLockedLedger();
    await submitWrongPasswords(context, 5);

    platform.clock.advanceTime(59_999);
    expect(await submitPassword(context, APP_PASSWORD)).toBe('lockedOut');
    platform.clock.advanceTime(1);
    expect(await submitPassword(context, APP_PASSWORD)).toBe('accepted');
  });

  it('is not shortened by setting the clock forward', async () => {
    const { platform, context } = await createLockedLedger();
    await submitWrongPasswords(context, 5);

    platform.clock.setTime('2028-01-08T06:30');

    expect(await submitPassword(context, APP_PASSWORD)).toBe('lockedOut');
  });

  it('is not extended by setting the clock back', async () => {
    const { platform, context } = await createLockedLedger();
    await submitWrongPasswords(context, 5);

    platform.clock.setTime('2026-01-08T06:30');
    platform.clock.advanceTime(60_000);

    expect(await submitPassword(context, APP_PASSWORD)).toBe('accepted');
  });

  it('restarts at 60 seconds when a reboot resets monotonic time', async () => {
    const { platform, context } = await createLockedLedger();
    platform.clock.advanceTime(3_600_000);
    await submitWrongPasswords(context, 5);

    platform.clock = createManualClock('2027-01-08T07:31');

    expect(await submitPassword(context, APP_PASSWORD)).toBe('lockedOut');
    platform.clock.advanceTime(60_000);
    expect(await submitPassword(context, APP_PASSWORD)).toBe('accepted');
  });
});

describe('a reset code', () => {
  async function checkResetCode({ appLock }, credentials) {
    return appLock.checkOwnerCode((await appLock.findLock()).owner, credentials);
  }

  it('is accepted for the bound account without signing in', async () => {
    const { services } = await createLockedLedger();
    await services.session.endSession();

    await checkResetCode(services, { phone, otpCode });

    expect(await services.session.findSession()).toBeNull();
  });

  it('is accepted at a new phone of the bound account', async () => {
    const { services } = await createLockedLedger();

    await expect(
      checkResetCode(services, { phone: '9000000009', otpCode }),
    ).resolves.toBeUndefined();
  });

  it('is refused when the bound phone now belongs to another account', async () => {
    const { services, api } = await createLockedLedger();
    api.account.userId = createId();

    await expect(checkResetCode(services, { phone, otpCode })).rejects.toMatchObject({
      code: 'accountMismatch',
    });
  });

  it('is refused when it is wrong', async () => {
    const { services } = await createLockedLedger();

    await expect(checkResetCode(services, { phone, otpCode: '000000' })).rejects.toMatchObject({
      code: 'invalidOtpCode',
    });
  });
});

describe("the owner's phone", () => {
  it('follows a change of the bound account', async () => {
    const { services, api } = await createLockedLedger();
    api.account.phone = '9000000009';

    await services.account.fetchAccount();

    expect((await services.appLock.findLock()).owner.phone).toBe('9000000009');
  });

  it('stays when another account is signed in', async () => {
    const { services, api } = await createLockedLedger();
    Object.assign(api.account, { userId: createId(), phone: '9000000009' });

    await services.account.fetchAccount();

    expect((await services.appLock.findLock()).owner.phone).toBe('9000000001');
  });
});
