import { runShard } from '../runShard';

runShard(__filename);
