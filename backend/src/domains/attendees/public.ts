export { tellStaffOfPublication } from './staff';
