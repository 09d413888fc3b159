export { admitCustomers, createVisit, setFlight } from './arrange';
export { buildBoardingPass } from './boarding-pass';
export { getButton, pressButton } from './controls';
export { expect, test } from './fixtures';
export { getCredentials, PASSWORD, START_TIME, TODAY } from './scenario';
export type { Tablet } from './tablet';
export type { TestServer } from './test-server';
export { describeScreen } from './screen-catalog';
