import { exportForWeb } from '../../../scripts/expoExport.js';
import { startServers } from './startServers.js';

const globalSetup = () => {
  exportForWeb('--no-minify');
  return startServers();
};

export default globalSetup;
