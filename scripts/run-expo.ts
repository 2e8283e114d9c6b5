import { runExpo } from './expo';

runExpo(...process.argv.slice(2));
