import { createPorts as createPortsFor } from '../../../src/platform/index.web';
import { CASES } from '../../ports/support/cases';
import { createPageWorld } from './page-world';

// This runs in the page, as `platform`.

export const createPorts = () => createPortsFor(location.origin);

export const check = (title: string) => CASES[title](createPorts(), createPageWorld());
