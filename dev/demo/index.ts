export type { DemoSite } from './demo-network';
export { startDemo, type Demo, type DemoOptions } from './start-demo';
