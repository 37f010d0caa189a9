export { expect } from '@playwright/test';
export * from './Accessibility';
export * from './DeviceActions';
export * from './Fixtures';
export * from './Taps';
