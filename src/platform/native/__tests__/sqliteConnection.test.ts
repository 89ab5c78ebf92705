import { sqliteNativeModule } from '../../../../dev/testing/sqliteNativeModule';
import { openSqliteConnection } from '../sqliteConnection';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('returns integers above 32 bits exactly', async () => {
  const connection = await openSqliteConnection('large-integer.db');

  expect(await connection.execute('SELECT 112300000000 AS paise')).toEqual([
    { paise: 112_300_000_000 },
  ]);
});

it('rejects with the message of a failed statement', async () => {
  const connection = await openSqliteConnection('failed-statement.db');

  await expect(connection.execute('SELECT * FROM missing')).rejects.toThrow('no such table');
});

it('rejects when the native open fails', async () => {
  jest
    .spyOn(sqliteNativeModule, 'open')
    .mockImplementation((_options, _onSuccess, onError) => onError('Unable to open database'));

  await expect(openSqliteConnection('failed-open.db')).rejects.toThrow('Could not open database');
});

it('rejects when the native open invokes no callback', async () => {
  jest.useFakeTimers();
  jest.spyOn(sqliteNativeModule, 'open').mockImplementation(() => undefined);
  const opening = openSqliteConnection('silent-open.db').catch(error => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await opening).toHaveProperty('message', 'native call exceeded timeoutMs 30000');
});
