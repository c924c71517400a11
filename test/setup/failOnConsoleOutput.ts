// A test that expects a message calls jest.mocked(console.error).mockClear() after it appears.
const CONSOLE_METHODS = ['error', 'warn'] as const;

beforeEach(() => {
  CONSOLE_METHODS.forEach((method) => jest.spyOn(console, method).mockClear().mockImplementation());
});

afterEach(() => {
  CONSOLE_METHODS.forEach((method) => expect(console[method]).not.toHaveBeenCalled());
});
