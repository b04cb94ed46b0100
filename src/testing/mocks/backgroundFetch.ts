export default {
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(async () => true),
};
