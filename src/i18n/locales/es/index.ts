export { default as commands } from './commands.json';
export { default as common } from './common.json';
export { default as desktop } from './desktop.json';
export { default as failure } from './failure.json';
export { default as localNetwork } from './localNetwork.json';
export { default as onSite } from './onSite.json';
export { default as widgets } from './widgets.json';
