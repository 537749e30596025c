import { runExpo } from './expo';

const { exitCode } = await runExpo(process.argv.slice(2), { reject: false });
process.exitCode = exitCode ?? 1;
