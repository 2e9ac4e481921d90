export { default as commands } from './commands.json';
export { default as common } from './common.json';
export { default as desktop } from './desktop.json';
export { default as failure } from './failure.json';
