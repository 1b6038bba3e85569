export { findProhibited } from './prohibited';
export { indexListings } from './searchIndex';
