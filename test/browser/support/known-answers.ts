import { cryptography } from '../../../src/platform/browser/cryptography';
import { recomputeWith } from '../../ports/known-answers';

/** Runs in the page. */
export const recompute = (vectors) => recomputeWith(cryptography, vectors);
