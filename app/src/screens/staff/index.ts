// One download for every staff screen. The bundler would move what separate ones share into each student's first load.
export { default as Agenda } from './Agenda';
export { default as Announcements } from './Announcements';
export { default as Applications } from './Applications';
export { default as FoundationInfo } from './FoundationInfo';
export { default as InviteMany } from './InviteMany';
export { default as Periods } from './Periods';
export { default as Review } from './Review';
export { default as AddFoundation } from '../moderator/AddFoundation';
export { default as Reports } from '../moderator/Reports';
