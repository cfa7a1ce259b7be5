let consoleErrorSpy: jest.SpyInstance<void, unknown[]>;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

// A test that expects an error asserts on the spy and then calls `mockClear` on it.
afterEach(() => {
  const unexpectedConsoleErrors = consoleErrorSpy.mock.calls;
  consoleErrorSpy.mockRestore();
  expect(unexpectedConsoleErrors).toEqual([]);
});
