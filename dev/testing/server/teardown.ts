const teardownActions = [];

afterEach(async () => {
  for (const runAction of teardownActions.splice(0).reverse()) {
    await runAction();
  }
});

/** Runs `action` after the current test. The last one registered runs first. */
export function registerTeardown(action: () => unknown) {
  teardownActions.push(action);
}
