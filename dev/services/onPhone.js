export { deviceServices as platformServices } from '../../device/index.js';
