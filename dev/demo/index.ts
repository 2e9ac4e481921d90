export type {
  AddressResolution,
  DemoSite,
  PhoneLocation,
} from './demo-network';
export { startDemo, type Demo, type DemoOptions } from './start-demo';
