export { Privacy } from './Privacy';
export { Profile } from './Profile';
