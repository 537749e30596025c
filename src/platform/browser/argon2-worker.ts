import { expose } from 'comlink';

import { argon2idInWasm } from '../common/argon2';

expose(argon2idInWasm);
