import type { DatabaseDriver } from '../../src/platform/database';

/** Wraps `driver` so that `onStatement` runs before each statement. */
export function observeStatements(
  driver: DatabaseDriver,
  onStatement: (statementIndex: number, statement: string) => void,
): DatabaseDriver {
  let statementIndex = 0;
  return {
    ...driver,
    async openDatabase(fileName) {
      const connection = await driver.openDatabase(fileName);
      return {
        ...connection,
        execute(statement, parameters) {
          onStatement(statementIndex, statement);
          statementIndex += 1;
          return connection.execute(statement, parameters);
        },
      };
    },
  };
}
