/** Tests and their support files, which are linted without types and may cross layers. */
export const TESTS = ['**/*.test.{ts,tsx}', '**/{__tests__,test,tests,e2e}/**'];
